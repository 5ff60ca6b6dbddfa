import type { Backend } from './backend';
import type { Connectivity } from './connectivity';
import type { Documents } from './documents';
import type { FloorServices } from './floor';
import type { Photos } from './photos';
import type { SignInServices } from './signIn';
import type { TokenStore } from './tokenStore';

/** Everything outside the app that it talks to. An entry hands these in. */
export interface Services extends SignInServices, FloorServices {
  backend: Backend;
  tokens: TokenStore;
  connectivity: Connectivity;
  photos: Photos;
  documents: Documents;
}
