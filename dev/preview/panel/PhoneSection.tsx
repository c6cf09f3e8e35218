import { type PropsWithChildren, useMemo } from 'react';
import type { SwitchStore } from '../phoneState';
import { addPhone, readPhones } from './phones';
import { SelectRow } from './SelectRow';

interface PhoneSectionProps extends PropsWithChildren {
  deviceHash: string;
  switches: SwitchStore;
  onLaunch(deviceHash: string): void;
}

export function PhoneSection({ deviceHash, switches, onLaunch, children }: PhoneSectionProps) {
  const phones = useMemo(() => {
    addPhone(deviceHash);
    return readPhones();
  }, [deviceHash]);

  function reinstallApp() {
    switches.update({
      installationId: String(Date.now()),
      permission: 'undetermined',
      notificationPermission: 'undetermined',
      selectedLocalIds: [],
    });
  }

  return (
    <section>
      <h2>Phone</h2>
      <SelectRow label="Device" options={phones} value={deviceHash} onChange={onLaunch} />
      {children}
      <div className="row">
        <button type="button" onClick={() => onLaunch(deviceHash)}>
          Restart app
        </button>
        <button type="button" onClick={reinstallApp}>
          Reinstall
        </button>
        <button type="button" onClick={() => onLaunch(addPhone())}>
          New phone
        </button>
      </div>
    </section>
  );
}
