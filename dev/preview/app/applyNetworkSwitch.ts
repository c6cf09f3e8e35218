import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { BackendAddress } from '../../stack/BackendAddress';
import type { SwitchStore } from '../phoneState';

/** Runs a request that fails if the phone is offline, or goes offline before it completes. */
export async function runWhileOnline<Result>(
  switches: SwitchStore,
  signal: AbortSignal | null | undefined,
  send: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  const abortIfOffline = () => {
    if (switches.get().network === 'offline') {
      controller.abort(new TypeError('Network request failed'));
    }
  };
  abortIfOffline();
  controller.signal.throwIfAborted();

  const unsubscribe = switches.subscribe(['network'], abortIfOffline);
  try {
    return await send(signal ? AbortSignal.any([signal, controller.signal]) : controller.signal);
  } finally {
    unsubscribe();
  }
}

/** Cuts the page off from the emulators while the network switch is `offline`. */
export function applyNetworkSwitch(
  switches: SwitchStore,
  backend: BackendAddress,
  firestore: Firestore
): void {
  const sendRequest = window.fetch.bind(window);
  const backendPorts = [backend.authPort, backend.functionsPort];
  window.fetch = (input, init) => {
    const url = new URL(input instanceof Request ? input.url : input, location.href);
    if (!backendPorts.includes(Number(url.port))) return sendRequest(input, init);
    return runWhileOnline(switches, init?.signal, (signal) =>
      sendRequest(input, { ...init, signal })
    );
  };

  let wasOffline = false;
  const updateFirestore = () => {
    const isOffline = switches.get().network === 'offline';
    if (isOffline !== wasOffline) void (isOffline ? disableNetwork : enableNetwork)(firestore);
    wasOffline = isOffline;
  };
  updateFirestore();
  switches.subscribe(['network'], updateFirestore);
}
