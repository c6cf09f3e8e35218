import { Button } from '@/components/Button';
import { FullScreenMessage } from './FullScreenMessage';

export function AccountDeletedScreen({ onContinue }: { onContinue(): void }) {
  return (
    <FullScreenMessage
      title="Your account is deleted"
      message="Everything in it will be gone from our servers within 24 hours. The photos on your phone are untouched."
    >
      <Button label="Done" onPress={onContinue} />
    </FullScreenMessage>
  );
}
