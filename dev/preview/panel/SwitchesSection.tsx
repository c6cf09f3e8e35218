import { useEffect, useState } from 'react';
import type { SwitchStore } from '../phoneState';
import { type Switches, switchesSchema } from '../switches';
import { RemovedPhotos } from './RemovedPhotos';
import { SelectRow } from './SelectRow';

type SelectName = 'roll' | 'network' | 'permission' | 'storeOutcome' | 'uploadFault';

const SELECTS: {
  [Name in SelectName]: { label: string; options: Record<Switches[Name], string> };
} = {
  roll: {
    label: 'Camera roll',
    options: {
      default: 'Sample',
      drawn: 'Drawn scenes',
      empty: 'Empty',
      screenshots: 'All screenshots',
      'no-location': 'No location',
    },
  },
  permission: {
    label: 'Photo access',
    options: { undetermined: 'Not asked', granted: 'Full', limited: 'Limited', denied: 'Denied' },
  },
  network: {
    label: 'Network',
    options: { wifi: 'Wi-Fi', cellular: 'Mobile data', offline: 'Offline' },
  },
  uploadFault: {
    label: 'Uploads',
    options: {
      none: 'Work',
      slow: 'Slow',
      flaky: 'Connection drops',
      unavailable: 'Server is down',
      refused: 'One is refused',
      icloud: 'One is only in iCloud',
      unreadable: 'One is unreadable',
    },
  },
  storeOutcome: {
    label: 'Purchases',
    options: { succeed: 'Succeed', cancel: 'Are cancelled', fail: 'Fail', pending: 'Stay pending' },
  },
};

const CHECKBOXES = [
  { name: 'isStorageFull', label: 'Phone storage is full' },
  { name: 'isPhoneSlow', label: 'Photos and prices load slowly' },
  { name: 'isStoreUnavailable', label: 'The store is unavailable' },
  { name: 'isJobFailing', label: 'Curation jobs fail' },
] as const;

export function SwitchesSection({ switches }: { switches: SwitchStore }) {
  const [values, setValues] = useState(switches.get);
  useEffect(() => switches.subscribe(switchesSchema.keyof().options, setValues), [switches]);

  return (
    <section>
      <h2>Conditions</h2>
      {(Object.keys(SELECTS) as SelectName[]).map((name) => (
        <SelectRow
          key={name}
          {...SELECTS[name]}
          value={values[name]}
          onChange={(value) => switches.update({ [name]: value })}
        />
      ))}
      {CHECKBOXES.map(({ name, label }) => (
        <label key={name} className="row">
          {label}
          <input
            type="checkbox"
            checked={values[name]}
            onChange={({ target }) => switches.update({ [name]: target.checked })}
          />
        </label>
      ))}
      <RemovedPhotos
        key={values.roll}
        roll={values.roll}
        removedLocalIds={values.removedLocalIds}
        onChange={(removedLocalIds) => switches.update({ removedLocalIds })}
      />
    </section>
  );
}
