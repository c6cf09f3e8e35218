import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { deleteAccount } from '@/systems/account/deleteAccount';
import { useSession } from '../common/SessionContext';
import { useAction } from '../common/useAction';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountRow() {
  const { account, identity, services } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const [typedText, setTypedText] = useState('');
  const isSubscribed = useValue(account.isSubscribed$);
  const deletion = useAction(() => deleteAccount(services, identity, account));

  function openSheet() {
    setTypedText('');
    setIsConfirming(true);
  }

  function confirmDeletion() {
    // The keyboard would cover the message of a failure.
    Keyboard.dismiss();
    void deletion.run();
  }

  return (
    <>
      <ListRow
        icon="person-remove-outline"
        title="Delete account"
        isDestructive
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message="Your uploads, posts, credits and sign-in are removed for good. The photos on your phone are untouched."
        confirmLabel="Delete my account"
        canConfirm={typedText.trim().toUpperCase() === CONFIRMATION_WORD}
        isRunning={deletion.isRunning}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      >
        <Text variant="caption" tone="secondary">
          We keep two records, with no link to you: that this phone has had its free credits, and
          which credit packs were used. A subscription runs until you cancel it in your app store,
          and you can restore it on a new account.
        </Text>
        {isSubscribed && (
          <Button
            label="Manage subscription"
            variant="secondary"
            size="small"
            onPress={() => services.device.openUrl(services.links.subscriptionsUrl)}
          />
        )}
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ConfirmSheet>
    </>
  );
}
