import { create, get, isSupported } from 'react-native-passkeys';
import type { Passkeys } from '@/interfaces/passkeys';

function unlessCancelled(error: Error): null {
  if (error.name === 'NotAllowedError' || /cancel/i.test(error.message)) return null;
  throw error;
}

export const devicePasskeys: Passkeys = {
  isSupported,
  create: (options) => create(options as Parameters<typeof create>[0]).catch(unlessCancelled),
  get: (options) => get(options as Parameters<typeof get>[0]).catch(unlessCancelled),
};
