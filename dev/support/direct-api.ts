import { apiOver, Refusal, toHttp } from '@fullchair/domain';
import type { Api, RefusalBody } from '@fullchair/domain';
import type { App } from '@fullchair/server/platform/pages';

/** The whole API, called inside this process through the real routes, as the holder of `token`. */
export function directApi(app: App, token?: string): Api {
  return apiOver(async (name, input) => {
    const { query = {}, body, ...request } = toHttp(name, input);
    const response = await app.inject({
      ...request,
      query: JSON.parse(JSON.stringify(query)) as Record<string, string>,
      payload: body,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    if (response.statusCode === 200) return response.json();
    const { code, message, fields } = response.json<RefusalBody>();
    throw new Refusal(code, message, fields);
  });
}
