import { useState } from 'react';
import { useSession } from '../common/SessionContext';
import { AccessExplanation } from './AccessExplanation';
import { LimitedAccess } from './LimitedAccess';

export function PermissionScreen({ onDone }: { onDone(): void }) {
  const { library } = useSession();
  const [isShowingSelection, setIsShowingSelection] = useState(false);
  if (isShowingSelection) return <LimitedAccess onContinue={onDone} />;
  return (
    <AccessExplanation
      onAnswered={() =>
        library.access$.peek() === 'limited' ? setIsShowingSelection(true) : onDone()
      }
    />
  );
}
