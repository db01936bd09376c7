import type { Backend } from './backend';
import type { Passkeys } from './passkeys';
import type { Push } from './push';

export interface Adapters {
  backend: Backend;
  push: Push;
  passkeys: Passkeys;
}
