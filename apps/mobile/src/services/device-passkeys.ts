import { Refusal } from '@fullchair/domain';
import { t } from 'i18next';
import { create, get, isSupported } from 'react-native-passkeys';
import type { Passkeys } from '@/interfaces/passkeys';

function handleCeremonyError(error: Error): null {
  if (error.name === 'NotAllowedError' || /cancel/i.test(error.message)) return null;
  if (error.name === 'InvalidStateError')
    throw new Refusal('conflict', t('settings.passkeyExists'));
  throw error;
}

export const devicePasskeys: Passkeys = {
  isSupported,
  create: (options) => create(options as Parameters<typeof create>[0]).catch(handleCeremonyError),
  get: (options) => get(options as Parameters<typeof get>[0]).catch(handleCeremonyError),
};
