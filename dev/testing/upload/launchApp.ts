import type { Services } from '@/services/Services';
import { createSession } from '@/systems/session/createSession';

/** Starts a session. `kill` ends it as the system does: the app gets no chance to clean up. */
export async function launchApp(services: Services, userId: string) {
  const controller = new AbortController();
  let isKilled = false;
  const { files } = services;
  const remove = async (path: string) => (isKilled ? undefined : files.remove(path));
  const session = await createSession(
    { ...services, files: { ...files, remove } },
    { userId, email: null, isLinkedToApple: false },
    controller.signal
  );
  return {
    ...session,
    signOut: () => controller.abort(),
    kill() {
      isKilled = true;
      controller.abort();
    },
  };
}

export type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;
