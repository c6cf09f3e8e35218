import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { ToggleRow } from '@/components/ToggleRow';
import type { NotificationPermission } from '@/services/Notifications';
import { useSession } from '../common/SessionContext';
import { useAction } from '../common/useAction';

export function NotificationsRow({ isFocused }: { isFocused: boolean }) {
  const { account, isForeground$, services } = useSession();
  const { notifiesNewPicks } = account.settings$;
  const isEnabled = useValue(notifiesNewPicks);
  const isVisible = useValue(isForeground$) && isFocused;
  const [permission, setPermission] = useState<NotificationPermission>('undetermined');

  // The permission changes in the system's settings and at the first curation.
  useEffect(() => {
    if (isVisible) void services.notifications.getPermission().then(setPermission);
  }, [isVisible, services]);

  const change = useAction(async (value: boolean) => {
    notifiesNewPicks.set(value);
    if (!value) return;
    if (permission === 'denied') await services.device.openSettings();
    else setPermission(await services.notifications.requestPermission());
  });

  return (
    <ToggleRow
      icon="notifications-outline"
      title="Tell me about new picks"
      detail={
        permission === 'denied' ? 'Turned off in your phone’s settings' : 'At most once a day'
      }
      value={isEnabled && permission === 'granted'}
      onChange={change.run}
    />
  );
}
