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
import { copyPublicDirectory } from './publicDirectory';

const SITE = `http://localhost:${DEV_SITE_PORT}`;
const LABEL_WIDTH = 24;
const CHUNK_PATH = /(?<=")\/[\w@./-]+\.bundle\?platform=web[^"]+/g;

/** Returns the `host:port` that Expo advertises to phones. */
async function fetchHostUri(): Promise<string> {
  const response = await fetch(SITE, {
    headers: { 'expo-platform': 'android', accept: 'application/json' },
  });
  const manifest = (await response.json()) as { extra: { expoClient: { hostUri: string } } };
  return manifest.extra.expoClient.hostUri;
}

// Expo prints its own address and QR code only when stdout is a terminal.
async function printPhoneUrls(): Promise<void> {
  const hostUri = await fetchHostUri();
  console.log('\nOn a phone in the same network');
  console.log(`  ${'Expo Go on Android'.padEnd(LABEL_WIDTH)}exp://${hostUri}`);
  console.log(`  ${'Any browser'.padEnd(LABEL_WIDTH)}http://${hostUri}`);
  console.log('Expo Go on an iPhone needs a signed-in Expo CLI, and this one runs offline.');
}

/** Requests the bundle at `entryPath`, and every lazy chunk and worker that it can load. */
async function requestBundles(entryPath: string): Promise<void> {
  const paths = new Set([entryPath]);
  for (const path of paths) {
    const bundle = await (await fetch(SITE + path)).text();
    for (const [chunkPath] of bundle.matchAll(CHUNK_PATH)) paths.add(chunkPath);
  }
}

async function printUrlsWhenReady(isLan: boolean): Promise<void> {
  while (!(await fetch(SITE).catch(() => undefined))?.ok) await pause(500);
  // Metro bundles on the first request. Making it here spares the visitor a blank page.
  const script = /<script src="([^"]+)"/.exec(await (await fetch(SITE)).text());
  await requestBundles(script?.[1] ?? '');
  console.log(`\nMeritfolio is at ${SITE}\n\nSample logins, all with the password ${PASSWORD}`);
  for (const { email, description } of SAMPLE_ACCOUNTS)
    console.log(`  ${email.padEnd(LABEL_WIDTH)}${description}`);
  if (isLan) await printPhoneUrls();
  else console.log('\nTo open it on a phone, restart with: npm run dev -- --lan');
  console.log('\nCtrl-C stops everything and keeps your data.\n');
}

runScript(async () => {
  const { lan = false } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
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

  copyPublicDirectory();
  const expo = start(
    'expo',
    ['start', 'dev', '--port', `${ports.site}`, lan ? '--lan' : '--localhost'],
    {
      env: {
        // Read by dev/metro.config.js.
        MERITFOLIO_DEV_SERVER: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Without --lan, the QR code would hold a loopback address.
        EXPO_NO_QR_CODE: lan ? '0' : '1',
      },
    },
  );
  void printUrlsWhenReady(lan);
  await Promise.race([once(emulators, 'exit'), once(expo, 'exit')]);
  throw new Error(`A server stopped. The emulators' log is in ${localPath('dev')}`);
});
