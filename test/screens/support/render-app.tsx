import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Providers } from '@/providers';
import { NO_PROGRESS, useProgress } from '@/store/progress';
import { useSession } from '@/store/session';
import { createRecordingPush } from '../../../dev/app/recording-push';
import { MemoryBackend } from '../../memory-api';
import { createHandlers } from '../../memory-api/handlers';
import type { FixedResponses } from '../../memory-api/handlers';
import { USER } from '../../memory-api/sample-records';
import { SAMPLE_RESPONSES } from '../../memory-api/sample-responses';

export const ROUTES_DIRECTORY = 'apps/mobile/src/app';

const USER_OVERRIDES = {
  guest: {},
  unnamed: { displayName: '', hasBusiness: false },
  client: { activeRole: 'client', hasBusiness: false },
  newPro: { hasBusiness: false },
  pro: {},
} as const;

const UNSUPPORTED_PASSKEYS = {
  isSupported: () => false,
  create: async () => null,
  get: async () => null,
};

export function renderApp(
  userKind: keyof typeof USER_OVERRIDES,
  initialUrl: string,
  responses: Partial<FixedResponses> = {},
) {
  const getMe = { ...USER, ...USER_OVERRIDES[userKind] };
  const backend = new MemoryBackend(createHandlers({ ...SAMPLE_RESPONSES, getMe, ...responses }));
  const adapters = { backend, push: createRecordingPush(), passkeys: UNSUPPORTED_PASSKEYS };
  void AsyncStorage.clear();
  useProgress.setState(NO_PROGRESS);
  useSession.setState({ token: userKind === 'guest' ? null : 'session-token', isRestored: true });

  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <Providers adapters={adapters}>{children}</Providers>,
  });
  return adapters;
}

export async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function expectText(text: string | RegExp) {
  const [element] = await screen.findAllByText(text);
  expect(element).toBeOnTheScreen();
}

/** Lists strings outside a Text element, which the web accepts but iOS and Android reject. */
export function listUnwrappedStrings(nodes = [screen.toJSON()].flat()): string[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : listUnwrappedStrings(node.children ?? []);
  });
}
