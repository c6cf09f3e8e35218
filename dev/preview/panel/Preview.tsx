import { useMemo, useState } from 'react';
import { createSwitchStore, getCurrentDeviceHash } from '../phoneState';
import { CURRENT_PHONE_KEY } from '../switches';
import { getAppPath } from '../urls';
import { PhoneSection } from './PhoneSection';
import { SelectRow } from './SelectRow';
import { SignInSection } from './SignInSection';
import { SwitchesSection } from './SwitchesSection';

const SCREEN_LABELS = { '390x844': '390 × 844', '320x568': '320 × 568', '430x932': '430 × 932' };

export function Preview() {
  const [launch, setLaunch] = useState(() => ({
    id: 0,
    deviceHash: getCurrentDeviceHash(),
    path: getAppPath(),
  }));
  const [screen, setScreen] = useState('390x844');
  const switches = useMemo(() => createSwitchStore(launch.deviceHash), [launch.deviceHash]);
  const [width, height] = screen.split('x');

  function launchApp(deviceHash: string, customToken?: string) {
    localStorage.setItem(CURRENT_PHONE_KEY, deviceHash);
    setLaunch(({ id }) => ({ id: id + 1, deviceHash, path: getAppPath(customToken) }));
  }

  return (
    <>
      <iframe
        key={launch.id}
        className="phone"
        title="Dayroll"
        src={launch.path}
        width={width}
        height={height}
      />
      <aside className="panel">
        <h1>Dayroll preview</h1>
        <SignInSection onLaunch={launchApp} />
        <PhoneSection deviceHash={launch.deviceHash} switches={switches} onLaunch={launchApp}>
          <SelectRow label="Screen" options={SCREEN_LABELS} value={screen} onChange={setScreen} />
        </PhoneSection>
        <SwitchesSection key={launch.deviceHash} switches={switches} />
      </aside>
    </>
  );
}
