import { readFile } from 'node:fs/promises';
import { DAY } from '@fullchair/domain';
import type { Api, Role } from '@fullchair/domain';
import { accountFor } from '@fullchair/server/modules/accounts/codes';
import { startSession } from '@fullchair/server/modules/accounts/sessions';
import type { Server } from '@fullchair/server/server';
import type { FakeGateway } from '../../test/fake-gateway';
import { directApi } from '../support/direct-api';
import { emailOf, PROS } from './town';

/** The demo is played through the real API, so its data obeys every rule. */
export interface Stage {
  server: Server;
  gateway: FakeGateway;
  as(name: string): Promise<Api>;
}

export function stageOn(server: Server, gateway: FakeGateway): Stage {
  const sessions = new Map<string, { api: Api; until: number }>();
  return {
    server,
    gateway,
    async as(name) {
      const known = sessions.get(name);
      if (known && Date.now() < known.until) return known.api;
      const { token } = await startSession(server.ctx, await accountFor(server.ctx, emailOf(name)));
      const api = directApi(server.app, token);
      const activeRole: Role = PROS.some(({ person }) => person === name) ? 'pro' : 'client';
      await api.updateMe({ displayName: name, activeRole });
      sessions.set(name, { api, until: Date.now() + 80 * DAY });
      return api;
    },
  };
}

export function picture(path: string): Promise<string> {
  return readFile(`${import.meta.dirname}/${path}.jpg`, 'base64');
}
