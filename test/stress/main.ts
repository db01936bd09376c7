import { parseArgs } from 'node:util';
import { runStress } from './run';

const { values: flags } = parseArgs({
  options: {
    operations: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
    'disable-idempotency': { type: 'boolean' },
  },
});

const report = await runStress({
  operationCount: Number(flags.operations),
  seed: Number(flags.seed),
  disablesIdempotency: flags['disable-idempotency'],
});
console.log(report);
process.exit(report.violations.length === 0 ? 0 : 1);
