export const LOOPBACK_HOST = '127.0.0.1';

/** What a client, in Node or in the browser, needs to reach the emulators. */
export interface BackendAddress {
  projectId: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

export function getFunctionUrl(backend: BackendAddress, functionName: string): string {
  const origin = `http://${LOOPBACK_HOST}:${backend.functionsPort}`;
  return `${origin}/${backend.projectId}/us-central1/${functionName}`;
}
