import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { PlannedNotification } from '@/interfaces/push';
import { Root } from '@/root';
import { devicePasskeys } from '@/services/device-passkeys';
import { createHttpBackend } from '@/services/http-backend';
import { createRecordingPush } from './recording-push';

function logNotifications(notifications: PlannedNotification[]): void {
  for (const { at, title } of notifications) {
    console.debug(`Notification scheduled at ${at.toISOString()}: ${title}`);
  }
}

const adapters = {
  backend: createHttpBackend(process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
  push: createRecordingPush(logNotifications),
  passkeys: devicePasskeys,
};

registerRootComponent(() => <Root adapters={adapters} />);
