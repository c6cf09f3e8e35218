import { useValue } from '@legendapp/state/react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ToggleRow } from '@/components/ToggleRow';
import { formatBytes, formatCount } from '@/utils/formatCount';
import { useSession } from '../common/SessionContext';
import { useLimitedAccess } from '../permission/useLimitedAccess';
import { MobileDataRow } from '../uploads/MobileDataRow';
import { useStoredBytes } from '../uploads/useStoredBytes';
import { NotificationsRow } from './NotificationsRow';

export function PhotoSettings() {
  const { account, library, services } = useSession();
  const navigation = useNavigation();
  const storedBytes = useStoredBytes();
  const { includesMessagingAlbums } = account.settings$;
  const { isLimited, selectedCount, addMore } = useLimitedAccess();
  const isGranted = useValue(() => library.access$.get() === 'granted');
  const fullAccessDetail = isGranted ? 'All photos' : 'Turned off';

  return (
    <ListGroup>
      <ListRow
        icon="cloud-upload-outline"
        title="Uploads"
        detail={
          storedBytes > 0 ? `${formatBytes(storedBytes)} of small copies stored` : 'Nothing stored'
        }
        onPress={() => navigation.navigate('Uploads')}
      />
      <ListRow
        icon="images-outline"
        title="Photo access"
        detail={
          isLimited ? `${formatCount(selectedCount, 'selected item')} · Add more` : fullAccessDetail
        }
        onPress={isLimited ? addMore : () => services.device.openSettings()}
      />
      <ToggleRow
        icon="chatbubbles-outline"
        title="Include received photos"
        detail="From messaging apps and downloads"
        value={useValue(includesMessagingAlbums)}
        onChange={(value) => includesMessagingAlbums.set(value)}
      />
      <MobileDataRow />
      <NotificationsRow isFocused={useIsFocused()} />
    </ListGroup>
  );
}
