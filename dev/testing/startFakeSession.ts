import { setMaxListeners } from 'node:events';
import { createSession } from '@/systems/session/createSession';
import { createFakeServices, FAKE_IDENTITY, type FakeServicesOptions } from './createFakeServices';

const controllers: AbortController[] = [];

afterEach(() => {
  for (const controller of controllers.splice(0)) controller.abort();
});

/** Starts the real systems on fake services and waits for the scan. They stop after the test. */
export async function startFakeSession(options: FakeServicesOptions = {}) {
  const fakes = createFakeServices(options);
  const controller = new AbortController();
  // Every system listens to this signal, which Node takes for a leak.
  setMaxListeners(0, controller.signal);
  controllers.push(controller);
  const session = await createSession(fakes.services, FAKE_IDENTITY, controller.signal);
  await session.library.rescan();
  return { ...fakes, session, stopSession: () => controller.abort() };
}
