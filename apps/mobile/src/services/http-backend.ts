import { apiOver, contract, Refusal, toHttp, TOPICS } from '@fullchair/domain';
import type { RefusalBody, Topic } from '@fullchair/domain';
import NetInfo from '@react-native-community/netinfo';
import axios, { isAxiosError } from 'axios';
import { io } from 'socket.io-client';
import { NoAnswer } from '@/interfaces/backend';
import type { Backend } from '@/interfaces/backend';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

function explain(error: unknown): never {
  if (!isAxiosError<Partial<RefusalBody> | undefined>(error)) throw error;
  if (error.response) {
    const { code = 'internal', message, fields } = error.response.data ?? {};
    throw new Refusal(code, message, fields);
  }
  void NetInfo.refresh();
  throw new NoAnswer(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}

export function createHttpBackend(serverUrl: string): Backend {
  const http = axios.create({ baseURL: serverUrl, transitional: { clarifyTimeoutError: true } });
  // Online means that our server answers. By default iOS would ask Google.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async ({ ok }) => ok,
    useNativeReachability: false,
  });

  return {
    api: (token) =>
      apiOver(async (name, input) => {
        const { method, url, query: params, body: data } = toHttp(name, input);
        const timeout = 'bodyLimitBytes' in contract[name] ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS;
        const headers = token ? { Authorization: `Bearer ${token}` } : {};
        return (await http.request({ method, url, params, data, headers, timeout }).catch(explain))
          .data;
      }),

    listen(token, onChange) {
      const socket = io(serverUrl || '/', {
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
      });
      const invalidateAllTopics = (): void => onChange(TOPICS);
      socket.on('changed', (topic: Topic) => onChange([topic]));
      // Updates published before the socket connected were not received.
      socket.on('connect', invalidateAllTopics);
      // The server disconnects an ended session. The refetch then receives a 401 and signs out.
      socket.on(
        'disconnect',
        (reason) => reason === 'io server disconnect' && invalidateAllTopics(),
      );
      return () => void socket.close();
    },
  };
}
