export const APP_PATH = '/app';
export const HARDWARE_PATH = '/hardware';

/** `customToken` signs the app in as it starts. */
export function getAppPath(customToken?: string): string {
  return customToken ? `${APP_PATH}#${new URLSearchParams({ customToken })}` : APP_PATH;
}

export function getRollMediaPath(roll: string, form: 'thumbnail' | 'video', localId: string) {
  return `/api/rolls/${roll}/${form}?${new URLSearchParams({ localId })}`;
}

/** `phoneId` names one installation on one device; `path` is a `FileStore` path. */
export function getPhoneFilePath(phoneId: string, path: string): string {
  return `/api/phones/${phoneId}/file?${new URLSearchParams({ path })}`;
}
