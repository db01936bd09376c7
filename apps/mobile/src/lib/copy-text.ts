import { notify } from './notify';
import { t } from 'i18next';
import { setStringAsync } from 'expo-clipboard';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  notify(t('common.copied'));
}
