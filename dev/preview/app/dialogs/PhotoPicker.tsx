import { useState } from 'react';
import type { CameraRollItem } from '@/services/CameraRoll';
import { PhotoGrid } from '../../PhotoGrid';

interface PhotoPickerProps {
  roll: string;
  items: CameraRollItem[];
  initialLocalIds: string[];
  onDone(localIds: string[]): void;
}

export function PhotoPicker({ roll, items, initialLocalIds, onDone }: PhotoPickerProps) {
  const [localIds, setLocalIds] = useState(initialLocalIds);
  return (
    <div className="system-backdrop">
      <div className="system-sheet" role="dialog" aria-label="Select photos">
        <header>
          <h2>{localIds.length} selected</h2>
          <button type="button" onClick={() => onDone(localIds)}>
            Done
          </button>
        </header>
        <PhotoGrid roll={roll} items={items} checkedLocalIds={localIds} onChange={setLocalIds} />
      </div>
    </div>
  );
}
