import { type BirpcReturn, createBirpc } from 'birpc';
import {
  CHANNEL_OPTIONS,
  type HardwareMethods,
  type PageMethods,
  type RemoteRequest,
} from '../protocol';
import { HARDWARE_PATH } from '../urls';

export interface Hardware {
  rpc: BirpcReturn<HardwareMethods, PageMethods>;
  /** Calls a method whose request has a `signal`, which cannot be serialized. */
  callAbortable<Request extends RemoteRequest, Result>(
    method: (callId: string, request: Omit<Request, keyof RemoteRequest>) => Promise<Result>,
    request: Request
  ): Promise<Result>;
}

export async function connectHardware(phone: { phoneId: string; roll: string }): Promise<Hardware> {
  const socket = new WebSocket(
    `ws://${location.host}${HARDWARE_PATH}?${new URLSearchParams(phone)}`
  );
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onerror = () => reject(new Error('The development server refused the WebSocket.'));
  });

  const progressListeners = new Map<string, RemoteRequest['onProgress']>();
  const rpc = createBirpc<HardwareMethods, PageMethods>(
    { reportProgress: (callId, sentBytes) => progressListeners.get(callId)?.(sentBytes) },
    {
      ...CHANNEL_OPTIONS,
      post: (data) => socket.send(data),
      on: (listener) => socket.addEventListener('message', ({ data }) => listener(data)),
    }
  );
  socket.onclose = () => rpc.$close();

  return {
    rpc,
    async callAbortable(method, { signal, onProgress, ...request }) {
      signal.throwIfAborted();
      const callId = crypto.randomUUID();
      const abortCall = () => rpc.$closed || rpc.abortCall.asEvent(callId);
      signal.addEventListener('abort', abortCall);
      progressListeners.set(callId, onProgress);
      try {
        return await method(callId, request);
      } catch (error) {
        throw signal.aborted ? signal.reason : error;
      } finally {
        signal.removeEventListener('abort', abortCall);
        progressListeners.delete(callId);
      }
    },
  };
}
