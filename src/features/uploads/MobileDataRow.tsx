import { useValue } from '@legendapp/state/react';
import { ToggleRow } from '@/components/ToggleRow';
import { useSession } from '../common/SessionContext';

export function MobileDataRow() {
  const { allowsMobileData } = useSession().account.settings$;
  return (
    <ToggleRow
      icon="cellular-outline"
      title="Use mobile data"
      detail="For photos. Videos wait for Wi-Fi."
      value={useValue(allowsMobileData)}
      onChange={(value) => allowsMobileData.set(value)}
    />
  );
}
