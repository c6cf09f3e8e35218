import type { Account } from '../account/createAccount';
import type { Library } from '../library/createLibrary';
import type { Collections } from '../session/createCollections';

export interface UploadDependencies {
  account: Account;
  library: Library;
  collections: Collections;
}
