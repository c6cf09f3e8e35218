import type { ServerContext } from '../ServerContext';

/** The context of an operation on one user's media. `userId` never comes from request input. */
export interface MediaContext extends ServerContext {
  userId: string;
}

/** A request body with the type and the checksum that its sender declared. */
export interface RequestContent {
  body: Buffer;
  contentType: string | undefined;
  sha256: string;
}
