import type { Backend } from './backend';
import type { Connectivity } from './connectivity';
import type { Documents } from './documents';
import type { Passkeys } from './passkeys';
import type { Photos } from './photos';
import type { Alarms, PushService } from './push';
import type { QueuedPhotos } from './queuedPhotos';
import type { TokenStore } from './tokenStore';

/** Everything outside the app that it talks to. An entry hands these in. */
export interface Services {
  backend: Backend;
  passkeys: Passkeys;
  tokens: TokenStore;
  connectivity: Connectivity;
  photos: Photos;
  queuedPhotos: QueuedPhotos;
  documents: Documents;
  push: PushService;
  alarms: Alarms;
}
