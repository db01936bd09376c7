import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { notify } from './notify';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  notify(t('common.copied'));
}
