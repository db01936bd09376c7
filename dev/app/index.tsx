import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/root';
import { devicePasskeys } from '@/services/device-passkeys';
import { httpBackend } from '@/services/http-backend';
import { recordingPush } from './recording-push';

const push = recordingPush(
  (planned) =>
    planned.length > 0 &&
    console.info(
      'Planned notifications:',
      planned.map(({ at, title }) => `${at.toISOString()} ${title}`),
    ),
);
const adapters = {
  backend: httpBackend(process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
  push,
  passkeys: devicePasskeys,
};

registerRootComponent(() => <Root adapters={adapters} />);
