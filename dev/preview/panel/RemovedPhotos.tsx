import { useState } from 'react';
import type { CameraRollItem } from '@/services/CameraRoll';
import { PhotoGrid } from '../PhotoGrid';
import { requestJson } from '../requestJson';

interface RemovedPhotosProps {
  roll: string;
  removedLocalIds: string[];
  onChange(removedLocalIds: string[]): void;
}

export function RemovedPhotos({ roll, removedLocalIds, onChange }: RemovedPhotosProps) {
  const [items, setItems] = useState<CameraRollItem[]>([]);
  const loadItems = () => requestJson<CameraRollItem[]>(`/api/rolls/${roll}/items`).then(setItems);

  return (
    <details onToggle={loadItems}>
      <summary>Remove photos from the phone ({removedLocalIds.length})</summary>
      <PhotoGrid roll={roll} items={items} checkedLocalIds={removedLocalIds} onChange={onChange} />
    </details>
  );
}
