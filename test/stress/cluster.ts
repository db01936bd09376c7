import { getClockOffset, setClockOffset } from '../../dev/clock';
import { startServerProcess } from '../server-process';
import type { ServerProcess, ServerProcessOptions } from '../server-process';

/** Two server processes, each with a job worker, on one database and one shifted clock. */
export class Cluster {
  servers: ServerProcess[] = [];
  private readonly options: ServerProcessOptions;

  constructor(options: ServerProcessOptions) {
    this.options = options;
  }

  async addServer() {
    const server = await startServerProcess({ ...this.options, clockOffsetMs: getClockOffset() });
    this.servers.push(server);
    await server.rpc.setClockOffset(getClockOffset());
    await server.rpc.startWorker();
  }

  /** Kills the oldest server with SIGKILL and starts its replacement. */
  async restartServer() {
    const server = this.servers.shift()!;
    if (server.hasExited()) throw new Error(`The server at ${server.origin} crashed`);
    await server.kill();
    await this.addServer();
  }

  async advanceClock(durationMs: number) {
    setClockOffset(getClockOffset() + durationMs);
    await Promise.allSettled(this.servers.map(({ rpc }) => rpc.setClockOffset(getClockOffset())));
  }

  async stop() {
    await Promise.all(this.servers.map((server) => server.kill()));
  }
}
