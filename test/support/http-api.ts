import { apiOver, Refusal, toHttp } from '@fullchair/domain';
import type { Api, RefusalBody } from '@fullchair/domain';
import axios from 'axios';

const TIMEOUT_MS = 60_000;

/** Returns an API client that calls `origin` over HTTP with the session `token`. */
export function createHttpApi(origin: string, token: string): Api {
  return apiOver(async (name, input) => {
    const { method, url, query, body } = toHttp(name, input);
    const response = await axios.request({
      method,
      url: origin + url,
      params: query,
      data: body ?? {},
      headers: { authorization: `Bearer ${token}` },
      timeout: TIMEOUT_MS,
      proxy: false,
      validateStatus: null,
    });
    if (response.status === 200) return response.data;
    const { code, message, fields }: RefusalBody = response.data;
    throw new Refusal(code, message, fields);
  });
}
