import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { useSession } from '../common/SessionContext';

/** Returns whether the user must answer the AI question. With no model, the app does not ask. */
export function useNeedsAiAnswer(): boolean {
  const { account } = useSession();
  return useValue(
    () => account.isModelConfigured$.get() && account.user$.get()?.preferences.hasAiConsent === null
  );
}

/** Keeps the Permission screen open from the first unanswered question until the user leaves it. */
export function usePermissionStep() {
  const { library } = useSession();
  const isUndetermined = useValue(() => library.access$.get() === 'undetermined');
  const hasQuestion = useNeedsAiAnswer() || isUndetermined;
  const [isOpen, setIsOpen] = useState(hasQuestion);
  if (hasQuestion && !isOpen) setIsOpen(true);
  return { isPending: isOpen, complete: () => setIsOpen(false) };
}
