// `npm test` runs every suite that needs no Firefox, and `npm test -- all` runs that one too.
// `npm test -- SUITE ARGS…` runs one, and hands ARGS to its runner.
import { run, runScript } from '../dev/launch/processes';
import { connectToStack } from '../dev/launch/site';
import { TEST_SITE_PORT } from '../dev/stack';

const SUITES = [
  { name: 'unit', command: 'vitest run --project unit' },
  { name: 'phone', command: 'jest' },
  { name: 'rules', command: 'vitest run --project rules', needsServers: true },
  {
    name: 'functions',
    // Parallel files cause lock timeouts in the emulator. After one, it fails a transaction's query
    // with an error that the Admin SDK does not retry.
    command: 'vitest run --project functions --no-file-parallelism',
    needsServers: true,
  },
  { name: 'browser', command: 'playwright test', needsServers: true },
  {
    name: 'firefox',
    command: 'vitest run --project firefox',
    needsServers: true,
    isOptional: true,
  },
];

runScript(async () => {
  const [only, ...extra] = process.argv.slice(2);
  const chosen = SUITES.filter(({ name, isOptional }) =>
    only ? [name, 'all'].includes(only) : !isOptional,
  );
  if (chosen.length === 0)
    throw new Error(`The suites are: ${SUITES.map(({ name }) => name).join(', ')}`);

  const failed = [];
  for (const { name, command, needsServers } of chosen) {
    if (needsServers) await connectToStack('test', TEST_SITE_PORT);
    console.log(`\n── ${name} ──`);
    const [runner, ...args] = command.split(' ');
    await run(runner, [...args, ...extra]).catch(() => failed.push(name));
  }
  if (failed.length > 0) throw new Error(`Failed suites: ${failed.join(', ')}`);
});
