import { Button } from '@/components/Button';
import { FullScreenMessage } from './FullScreenMessage';

export function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  return (
    <FullScreenMessage
      title="Something went wrong"
      message="Your photos, picks and credits are safe."
    >
      <Button label="Try again" onPress={onRetry} />
    </FullScreenMessage>
  );
}
