import { useTranslation } from 'react-i18next';
import { useOnline } from './use-online';

export type DisabledReason = string | false | null | undefined;

/** Returns why a control that needs the server is disabled. Being offline outranks `reason`. */
export function useDisabledReason(reason: DisabledReason): string | undefined {
  const { t } = useTranslation();
  return useOnline() ? reason || undefined : t('common.offline');
}
