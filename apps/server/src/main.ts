import { describeError } from './platform/log';
import { SettingsError } from './platform/settings';
import { productionParts } from './production';
import { createServer } from './server';

try {
  const server = await createServer(productionParts(process.env));
  await server.startWorker();
  await server.listen();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => process.exit(0)));
  }
} catch (error) {
  const { message, code } = describeError(error);
  console.error(
    error instanceof SettingsError
      ? error.message
      : `Fullchair could not start: ${message || code}`,
  );
  process.exit(1);
}
