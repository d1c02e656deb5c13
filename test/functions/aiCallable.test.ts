import { signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { describe, expect, it } from 'vitest';
import { createMember, PASSWORD, readAsServer, writeAsServer } from '../../dev/seed/admin';
import { collections } from '../../src/domain/records/collections';
import { buildTailoredCvSeed } from '../fixtures/tailoring';
import { connectClient, createEmail } from './emulatorClients';

const REQUEST = { action: 'tailor', runId: 'run', cvId: 'tailored', mode: 'guided' };

async function createSignedInClient({ aiConsent }) {
  const email = createEmail();
  const userId = await createMember({ email, aiConsent });
  await writeAsServer(userId, buildTailoredCvSeed());
  const { auth, functions } = connectClient();
  await signInWithEmailAndPassword(auth, email, PASSWORD);
  return { userId, runAi: httpsCallable(functions, 'runAi') };
}

describe('the runAi callable over HTTP', () => {
  it('stores suggestions under the caller’s account', async () => {
    const { userId, runAi } = await createSignedInClient({ aiConsent: true });
    expect(await runAi(REQUEST)).toEqual({ data: { state: 'ready' } });
    expect(await readAsServer(userId, collections.suggestions('run'))).toHaveLength(3);
  });

  it('reads consent from the account, not from the request', async () => {
    const { runAi } = await createSignedInClient({ aiConsent: false });
    await expect(runAi({ ...REQUEST, aiConsent: true })).rejects.toMatchObject({
      code: 'functions/failed-precondition',
      details: { reason: 'noConsent', resetDate: expect.stringMatching(/^\d{4}-\d\d-01$/) },
    });
  });

  it('rejects a signed-out caller', async () => {
    const runAi = httpsCallable(connectClient().functions, 'runAi');
    await expect(runAi(REQUEST)).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});
