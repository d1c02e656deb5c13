// `npm run dev`: the emulators, the sample accounts and the app, until Ctrl-C.
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { connectAdmin, PASSWORD } from '../seed/admin';
import { SAMPLE_ACCOUNTS, seedSampleAccounts } from '../seed/sampleAccounts';
import { DEV_SITE_PORT, LOOPBACK, portsFor } from '../stack';
import { startEmulators } from './emulators';
import { localPath } from './paths';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { runScript, start } from './processes';

const SITE = `http://localhost:${DEV_SITE_PORT}`;

async function announceWhenServed(): Promise<void> {
  while (!(await fetch(SITE).catch(() => undefined))?.ok) await pause(500);
  // Metro bundles on the first request. Making it here spares the visitor a blank page.
  const script = /<script src="([^"]+)"/.exec(await (await fetch(SITE)).text());
  await (await fetch(`${SITE}${script?.[1] ?? ''}`)).arrayBuffer();
  console.log(`\nMeritfolio is at ${SITE}\n\nSample logins, all with the password ${PASSWORD}`);
  for (const { email, description } of SAMPLE_ACCOUNTS)
    console.log(`  ${email.padEnd(24)}${description}`);
  console.log('\nCtrl-C stops everything and keeps your data.\n');
}

runScript(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const ports = portsFor(DEV_SITE_PORT);
  requireEmulatorTools();
  await requireFreePorts(ports);

  console.log('Starting the Firebase emulators…');
  const host = lan ? '0.0.0.0' : LOOPBACK;
  const emulators = await startEmulators({
    workingDirectory: localPath('dev'),
    ports,
    host,
    keepData: true,
  });
  // The Auth emulator sends no mail: it prints the link that the mail would hold.
  emulators.stdout?.on('data', (output: Buffer) => {
    if (output.includes('To reset the password')) process.stdout.write(output);
  });
  connectAdmin(ports);
  await seedSampleAccounts();

  const expo = start(
    'expo',
    ['start', 'dev', '--port', `${ports.site}`, lan ? '--lan' : '--localhost'],
    {
      // Metro cannot serve a lazy chunk that lies outside dev/, so all goes in one bundle.
      env: { EXPO_NO_METRO_LAZY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' },
    },
  );
  void announceWhenServed();
  await Promise.race([once(emulators, 'exit'), once(expo, 'exit')]);
  throw new Error(`A server stopped. The emulators' log is in ${localPath('dev')}`);
});
