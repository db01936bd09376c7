import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { Root } from '@/root';
import { devicePasskeys } from '@/services/device-passkeys';
import { devicePush } from '@/services/device-push';
import { createHttpBackend } from '@/services/http-backend';

// The web build defaults to the origin that serves it.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
if (!serverUrl && Platform.OS !== 'web')
  throw new Error(`EXPO_PUBLIC_SERVER_URL must be set when bundling for ${Platform.OS}`);

const backend = createHttpBackend(serverUrl);
const adapters = { backend, push: devicePush, passkeys: devicePasskeys };

registerRootComponent(() => <Root adapters={adapters} />);
