import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toast';
import { useColors } from '@/theme/useColors';
import { useSession } from '../common/SessionContext';
import { useAction } from '../common/useAction';

export function DeleteMediaRow() {
  const { account, services } = useSession();
  const colors = useColors();
  const [isConfirming, setIsConfirming] = useState(false);
  const isDeleting = useValue(account.isDeletingMedia$);
  const isDeleted = useValue(() => account.user$.get()?.isAutoCurationPaused);
  const deleteMedia = useAction(async () => {
    await services.api.call('deleteMedia', {});
    setIsConfirming(false);
    showToast({ message: 'Your posts and uploads are being deleted' });
  });

  return (
    <>
      {isDeleting ? (
        <ListRow
          icon="trash-outline"
          title="Deleting your media"
          detail="You don’t have to wait here"
          accessory={<ActivityIndicator color={colors.secondary} />}
        />
      ) : (
        <ListRow
          icon="trash-outline"
          title="Delete all media"
          detail={isDeleted ? 'Deleted. Nothing uploads until you ask.' : undefined}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete all media?"
        message="This removes every upload, post and chapter, and what Dayroll learned from them. It can’t be undone. Your credits and the photos on your phone are untouched."
        confirmLabel="Delete everything"
        isRunning={deleteMedia.isRunning}
        onConfirm={() => deleteMedia.run()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
