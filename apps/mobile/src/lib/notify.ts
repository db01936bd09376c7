import { showMessage } from 'react-native-flash-message';
import { describeError } from './errors';

export function notify(message: string): void {
  showMessage({ message });
}

export function notifyFailure(error: Error): void {
  showMessage({ message: describeError(error), type: 'danger' });
}
