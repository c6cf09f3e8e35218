import { xor } from 'es-toolkit';
import type { CameraRollItem } from '@/services/CameraRoll';
import { getRollMediaPath } from './urls';

interface PhotoGridProps {
  roll: string;
  items: CameraRollItem[];
  checkedLocalIds: string[];
  onChange(checkedLocalIds: string[]): void;
}

export function PhotoGrid({ roll, items, checkedLocalIds, onChange }: PhotoGridProps) {
  return (
    <div className="photo-grid">
      {items.map(({ localId }) => (
        <label key={localId}>
          <img src={getRollMediaPath(roll, 'thumbnail', localId)} alt={localId} loading="lazy" />
          <input
            type="checkbox"
            checked={checkedLocalIds.includes(localId)}
            onChange={() => onChange(xor(checkedLocalIds, [localId]))}
          />
        </label>
      ))}
    </div>
  );
}
