import type { Context } from './platform/context';
import { createProductionParts, exitOnStartupError } from './production';
import { createServer } from './server';
import { listStalledItems, retryStalledItem } from './workflows/stalled-items';

const USAGE = 'Usage: npm run operator list | npm run operator retry <id>';

async function printStalledItems(ctx: Context): Promise<void> {
  const items = await listStalledItems(ctx);
  if (items.length > 0) console.table(items);
  else console.log('No payment, refund or transfer needs attention.');
}

async function retryById(ctx: Context, id: string): Promise<void> {
  const item = (await listStalledItems(ctx)).find((candidate) => candidate.id === id);
  if (item) {
    await retryStalledItem(ctx, item);
    console.log(`Queued a retry of ${item.kind} ${id}.`);
  } else {
    console.error(`No listed item has the id ${id}.`);
    process.exitCode = 1;
  }
}

const [command, id] = process.argv.slice(2);
if (command !== (id ? 'retry' : 'list')) {
  console.error(USAGE);
  process.exit(2);
}

try {
  const server = await createServer(createProductionParts(process.env));
  await (id ? retryById(server.ctx, id) : printStalledItems(server.ctx));
  await server.close();
} catch (error) {
  exitOnStartupError(error);
}
