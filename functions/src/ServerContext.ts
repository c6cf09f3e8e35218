import type { IncomingMessage } from 'node:http';
import type { LocalDate } from '@domain/localDate';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from './auth/Mailer';
import type { ReceiptVerifier } from './billing/ReceiptVerifier';
import type { Curator } from './curation/Curator';
import type { ObjectStore } from './media/ObjectStore';

export type Task =
  { type: 'curateDay'; userId: string; date: LocalDate } | { type: 'runDeletion'; userId: string };

/** What an entry point supplies. Heavy modules load on first use. */
export interface ServerDependencies {
  objectStore: ObjectStore;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  /** Returns ModelCurator if `canUseModel` and one is configured, else HeuristicCurator. */
  loadCurator(request: { userId: string; canUseModel: boolean }): Promise<Curator>;
  isModelConfigured: boolean;
  /** HMAC key for sign-in codes, e-mail addresses and caller addresses. */
  hashKey: string;
  /** The public address of the `media` function, without a trailing slash. */
  mediaUrl: string;
  /** Returns the address that rate limits count a request against. */
  readCallerAddress(request: IncomingMessage): string;
}

export interface ServerContext extends ServerDependencies {
  db: Firestore;
  auth: Auth;
  enqueueTask(task: Task): Promise<void>;
  /** Returns epoch milliseconds. */
  getNow(): number;
}

/** The context of a request without a session. */
export interface PublicContext extends ServerContext {
  /** The caller's IP address, for rate limits only. */
  callerAddress: string;
}

/** The context of a request whose session token is verified. */
export interface UserContext extends PublicContext {
  userId: string;
}
