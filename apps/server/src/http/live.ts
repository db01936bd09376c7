import type { Topic } from '@fullchair/domain';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import { findCaller } from '../modules/accounts/sessions';
import type { Context, Live } from '../platform/context';
import type { Logger } from '../platform/log';

export type Sockets = Server<object, { changed: (topic: Topic) => void }>;

/** Reaches sockets on every server process, through PostgreSQL. */
export function createSockets(pool: Pool, log: Logger): Sockets {
  const errorHandler = (err: Error): void => log.error({ err }, 'live update lost');
  // WebSocket alone, since polling would need each app pinned to one process.
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 1024,
    adapter: createAdapter(pool, { errorHandler }),
  });
}

export function liveOver(sockets: Sockets): Live {
  return {
    publish(userIds, topic) {
      const rooms = userIds.filter((id) => typeof id === 'string');
      // With no rooms, socket.io would tell everyone.
      if (rooms.length > 0) sockets.to(rooms).emit('changed', topic);
    },
    disconnect: (room) => sockets.in(room).disconnectSockets(true),
  };
}

export function admitSignedIn(sockets: Sockets, ctx: Context): void {
  sockets.use((socket, next) => {
    findCaller(ctx, String(socket.handshake.auth.token)).then(
      async (caller) => {
        if (caller) await socket.join([caller.user.id, caller.sessionId]);
        next(caller ? undefined : new Error('signed_out'));
      },
      () => socket.conn.close(),
    );
  });
}
