import { Refusal } from '@fullchair/domain';
import { t } from 'i18next';
import { create, get, isSupported } from 'react-native-passkeys';
import type { Passkeys } from '@/interfaces/passkeys';

function handleCeremonyError(error: Error): null {
  if (error.name === 'NotAllowedError' || /cancel/i.test(error.message)) return null;
  // A browser gives the cause as the error's name, and Android in its message.
  if (String(error).includes('InvalidStateError'))
    throw new Refusal('conflict', t('settings.passkeyExists'));
  if (String(error).includes('NoCredentials'))
    throw new Refusal('not_found', t('welcome.noPasskey'));
  throw error;
}

export const devicePasskeys: Passkeys = {
  isSupported,
  create: (options) => create(options as Parameters<typeof create>[0]).catch(handleCeremonyError),
  get: (options) => get(options as Parameters<typeof get>[0]).catch(handleCeremonyError),
};
