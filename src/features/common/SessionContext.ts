import { useValue } from '@legendapp/state/react';
import { createContext, useContext } from 'react';
import type { Session } from '@/systems/session/createSession';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useIsOffline(): boolean {
  const { connection$ } = useSession();
  return useValue(() => connection$.get() === 'offline');
}

export function useCreditBalance(): number {
  const { account } = useSession();
  return useValue(() => account.user$.get()?.creditBalance ?? 0);
}
