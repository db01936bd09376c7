import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/root';
import { devicePasskeys } from '@/services/device-passkeys';
import { devicePush } from '@/services/device-push';
import { createHttpBackend } from '@/services/http-backend';

// The web app is served by the server itself, so there the address can be left out.
const backend = createHttpBackend(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
const adapters = { backend, push: devicePush, passkeys: devicePasskeys };

registerRootComponent(() => <Root adapters={adapters} />);
