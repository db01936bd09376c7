import { MINUTE } from '@fullchair/domain';
import type { Topic } from '@fullchair/domain';
import { Server } from 'socket.io';
import type { Socket } from 'socket.io';
import { findCaller } from '../modules/accounts/sessions';
import type { Context, Live } from '../platform/context';
import { consumeRateLimit } from '../platform/rate-limit';
import type { RateLimit } from '../platform/rate-limit';
import type { LiveAdapter } from './live-adapter';

type Sockets = Server<object, { changed: (topic: Topic) => void }>;

/** Reaches sockets on every server process, through PostgreSQL. */
export function createSockets(adapter: LiveAdapter): Sockets {
  // WebSocket alone, since polling would need each app pinned to one process.
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 1024,
    adapter: adapter.factory,
  });
}

export function createLive(sockets: Sockets): Live {
  return {
    publish(userIds, topic) {
      const rooms = userIds.filter((id) => typeof id === 'string');
      // With no rooms, socket.io would tell everyone.
      if (rooms.length > 0) sockets.to(rooms).emit('changed', topic);
    },
    disconnect: (room) => sockets.in(room).disconnectSockets(true),
  };
}

const CONNECTIONS_PER_USER: RateLimit = { name: 'sockets', max: 120, windowMs: MINUTE };

/** Joins the socket to its user's and session's rooms. Returns false for an invalid token. */
async function joinUserRooms(ctx: Context, socket: Socket): Promise<boolean> {
  const caller = await findCaller(ctx, String(socket.handshake.auth.token));
  if (!caller) return false;
  await consumeRateLimit(ctx, CONNECTIONS_PER_USER, caller.user.id);
  await socket.join([caller.user.id, caller.sessionId]);
  return true;
}

export function authenticateSockets(sockets: Sockets, ctx: Context): void {
  sockets.use((socket, next) => {
    joinUserRooms(ctx, socket).then(
      (isAuthenticated) => next(isAuthenticated ? undefined : new Error('signed_out')),
      // Closing the transport makes the client reconnect, which a middleware error does not.
      () => socket.conn.close(),
    );
  });
}
