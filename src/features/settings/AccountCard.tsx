import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/utils/formatCount';
import { formatDate, getPhoneDate } from '@/utils/formatDate';
import { useCreditBalance, useSession } from '../common/SessionContext';

export function AccountCard() {
  const { account, identity } = useSession();
  const navigation = useNavigation();
  const balance = useCreditBalance();
  const subscriptionDetail = useValue(() => {
    if (!account.isSubscribed$.get()) return 'Not subscribed';
    const expiresAt = account.user$.get()?.entitlement.expiresAt;
    return expiresAt
      ? `Subscribed · paid until ${formatDate(getPhoneDate(expiresAt))}`
      : 'Subscribed';
  });
  const openStore = () => navigation.navigate('Store');
  return (
    <ListGroup>
      <ListRow
        icon="person-circle-outline"
        title={identity.email ?? 'Your account'}
        detail="Private account"
      />
      <ListRow
        icon="flash-outline"
        title="Balance"
        detail={formatCount(balance, 'credit')}
        onPress={openStore}
      />
      <ListRow
        icon="infinite-outline"
        title="Dayroll Live"
        detail={subscriptionDetail}
        onPress={openStore}
      />
    </ListGroup>
  );
}
