import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { confirmPasswordReset, signInWithEmailAndPassword } from 'firebase/auth';
import { describe, expect, test } from 'vitest';
import { PASSWORD, readAsServer } from '../../dev/seed/admin';
import { PROJECT_ID } from '../../dev/stack';
import { runCommand } from '../../functions/scripts/operatorCommands';
import { collections } from '../../src/domain/records/collections';
import { adminServices, connectClient, createEmail } from './emulatorClients';

type Options = Record<string, string>;

const { auth } = adminServices;
const USER_NOT_FOUND = { code: 'auth/user-not-found' };

const buildArguments = (command: string, options: Options) => [
  command,
  ...Object.entries({ project: PROJECT_ID, ...options }).map(
    ([name, value]) => `--${name}=${value}`,
  ),
];

const runOperator = (command: string, options: Options) =>
  runCommand(buildArguments(command, options), () => adminServices);

/** The child process inherits the emulator addresses that `connectAdmin` has set. */
const spawnOperator = (args: string[]) =>
  promisify(execFile)('npm', [
    'run',
    '--silent',
    '--no-update-notifier',
    'operator',
    '--',
    ...args,
  ]);

async function definePlan(options: Options = {}) {
  const plan = options.plan ?? crypto.randomUUID();
  const defaults = { plan, name: 'Plus', runs: '30', features: 'guided,light' };
  await runOperator('define-plan', { ...defaults, ...options });
  return plan;
}

async function createAccount(email = createEmail()) {
  const plan = await definePlan();
  await runOperator('create-account', { email, plan });
  return { email, plan };
}

const readPlan = async (planId: string) => (await readAsServer('', collections.plan(planId)))[0];

async function readAccount(email: string) {
  const { uid } = await auth.getUserByEmail(email);
  return (await readAsServer(uid, collections.account(uid)))[0];
}

describe('npm run operator', () => {
  test('create-account prints a link that sets the password', async () => {
    const email = createEmail();
    const args = buildArguments('create-account', { email, plan: await definePlan() });
    const { stdout } = await spawnOperator(args);
    const oobCode = new URL(stdout.trim().split('\n').at(-1)).searchParams.get('oobCode');

    const client = connectClient();
    await confirmPasswordReset(client.auth, oobCode, 'chosen password');
    const { user } = await signInWithEmailAndPassword(client.auth, email, 'chosen password');
    expect(user.uid).toBe((await readAccount(email)).id);
  });

  test('an unknown command exits with code 1 and the usage', async () => {
    await expect(spawnOperator(['list'])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage: npm run operator'),
    });
  });
});

describe('define-plan', () => {
  test('stores the plan, with periods that start on the first of the month', async () => {
    expect(await readPlan(await definePlan())).toMatchObject({
      name: 'Plus',
      monthlyAiRuns: 30,
      aiFeatures: ['guided', 'light'],
      periodStart: expect.stringMatching(/-01$/),
    });
  });

  test('stores a plan without AI', async () => {
    const plan = await definePlan({ runs: '0', features: 'none' });
    expect(await readPlan(plan)).toMatchObject({ monthlyAiRuns: 0, aiFeatures: [] });
  });

  test('keeps periodStart when a plan is redefined', async () => {
    const plan = await definePlan({ 'period-start': '2026-01-31' });
    await definePlan({ plan, runs: '50' });
    expect(await readPlan(plan)).toMatchObject({ monthlyAiRuns: 50, periodStart: '2026-01-31' });
  });

  test.each([
    ['runs', '-1'],
    ['runs', '2.5'],
    ['features', 'guided,letters'],
    ['name', ' '],
    ['plan', 'a/b'],
    ['period-start', '2026-02-30'],
    ['price', '10'],
  ])('rejects --%s=%s, naming the option', async (name, value) => {
    await expect(definePlan({ [name]: value })).rejects.toThrow(`--${name}`);
  });

  test('requires --project', async () => {
    const command = runCommand(['define-plan'], () => adminServices);
    await expect(command).rejects.toThrow('--project: Required.');
  });
});

describe('create-account', () => {
  test('stores an account on the plan, without AI consent', async () => {
    const { email, plan } = await createAccount();
    expect(await readAccount(email)).toMatchObject({ email, planId: plan, aiConsent: false });
  });

  test('rejects an e-mail that has an account, in any case', async () => {
    const { email } = await createAccount();
    await expect(createAccount(email.toUpperCase())).rejects.toThrow('already exists');
  });

  test('creates no Auth user for an unknown plan', async () => {
    const email = createEmail();
    const command = runOperator('create-account', { email, plan: 'unknown' });
    await expect(command).rejects.toThrow('No plan has the id "unknown"');
    await expect(auth.getUserByEmail(email)).rejects.toMatchObject(USER_NOT_FOUND);
  });

  test('replaces an Auth user that has no account record', async () => {
    const { uid, email } = await auth.createUser({ email: createEmail(), password: PASSWORD });
    await createAccount(email);
    expect((await readAccount(email)).id).not.toBe(uid);
  });
});

describe('change-plan', () => {
  test('changes only planId', async () => {
    const { email } = await createAccount();
    const original = await readAccount(email);
    const plan = await definePlan();
    await runOperator('change-plan', { email, plan });
    expect(await readAccount(email)).toEqual({ ...original, planId: plan });
  });

  test('rejects an unknown plan', async () => {
    const { email } = await createAccount();
    const command = runOperator('change-plan', { email, plan: 'unknown' });
    await expect(command).rejects.toThrow('No plan has the id "unknown"');
  });

  test('rejects an unknown e-mail', async () => {
    const command = runOperator('change-plan', { email: createEmail(), plan: await definePlan() });
    await expect(command).rejects.toThrow('No account has the email');
  });
});

describe('delete-account', () => {
  test('deletes the account', async () => {
    const { email } = await createAccount();
    await runOperator('delete-account', { email, confirm: email });
    await expect(auth.getUserByEmail(email)).rejects.toMatchObject(USER_NOT_FOUND);
  });

  test('deletes nothing unless --confirm repeats the e-mail', async () => {
    const { email } = await createAccount();
    const command = runOperator('delete-account', { email, confirm: createEmail() });
    await expect(command).rejects.toThrow('--confirm');
    expect(await readAccount(email)).toBeDefined();
  });
});
