import type { Api } from './Api';
import type { Authentication } from './Authentication';
import type { BackgroundWork } from './BackgroundWork';
import type { Billing } from './Billing';
import type { CameraRoll } from './CameraRoll';
import type { Device } from './Device';
import type { FileStore } from './FileStore';
import type { FileUploader } from './FileUploader';
import type { KeyValueStorage } from './KeyValueStorage';
import type { MediaProcessor } from './MediaProcessor';
import type { MediaStore } from './MediaStore';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifications } from './Notifications';
import type { PlatformSignIn } from './PlatformSignIn';
import type { Sharing } from './Sharing';
import type { UserData } from './UserData';

/** What the phone provides. The entry point passes these in. */
export interface PhoneServices {
  backgroundWork: BackgroundWork;
  billing: Billing;
  cameraRoll: CameraRoll;
  device: Device;
  files: FileStore;
  fileUploader: FileUploader;
  mediaProcessor: MediaProcessor;
  network: NetworkMonitor;
  notifications: Notifications;
  platformSignIn: PlatformSignIn;
  sharing: Sharing;
  storage: KeyValueStorage;
}

/** What Dayroll's backend provides. */
export interface BackendServices {
  api: Api;
  authentication: Authentication;
  mediaStore: MediaStore;
  userData: UserData;
}

export interface Links {
  termsUrl: string;
  privacyUrl: string;
  /** The store's page for managing the subscription. */
  subscriptionsUrl: string;
}

export interface Services extends PhoneServices, BackendServices {
  links: Links;
}
