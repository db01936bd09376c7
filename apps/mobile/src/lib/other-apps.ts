import { Linking, Platform } from 'react-native';
import { notifyFailure } from './notify';

export function openUrl(url: string): void {
  Linking.openURL(url).catch(notifyFailure);
}

/** Opens the phone's own messaging with the words filled in. Whether they are sent, we never learn. */
export function composeText(phone: string, text: string): void {
  openUrl(`sms:${phone}?&body=${encodeURIComponent(text)}`);
}

export function openMap(address: string): void {
  const query = encodeURIComponent(address);
  openUrl(Platform.OS === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`);
}
