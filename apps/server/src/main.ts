import { createProductionParts, exitOnStartupError } from './production';
import { createServer } from './server';

try {
  const server = await createServer(createProductionParts(process.env));
  await server.startWorker();
  await server.listen();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => process.exit(0)));
  }
} catch (error) {
  exitOnStartupError(error);
}
