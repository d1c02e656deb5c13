// The operator's writes: the records that the security rules reserve for the server.
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { collections } from '../../src/domain/records/collections';
import { getStoredFields, SCHEMA_VERSION } from '../../src/domain/records/storedFormat';
import { planSchema, type Account, type Plan } from '../../src/types/account.types';
import { now } from '../../src/utils/days';
import {
  getAccountReference,
  ignoreUserNotFound,
  type AdminServices,
} from '../src/account/adminServices';

type PlanDefinition = Omit<Plan, 'periodStart'> & { periodStart?: string };

function getPlanReference(db: Firestore, planId: string): DocumentReference {
  return db.collection(collections.plan(planId).path).doc(planId);
}

async function findPlan(db: Firestore, planId: string): Promise<Plan | undefined> {
  const snapshot = await getPlanReference(db, planId).get();
  const result = v.safeParse(planSchema, { ...snapshot.data(), id: planId });
  return result.success ? result.output : undefined;
}

async function assertPlanExists(db: Firestore, planId: string): Promise<void> {
  if (!(await findPlan(db, planId))) {
    throw new Error(`No plan has the id "${planId}". Create it with define-plan.`);
  }
}

/** Creates or replaces a plan. Usage is keyed by period, so `periodStart` moves only if given. */
export async function definePlan({ db }: AdminServices, definition: PlanDefinition): Promise<Plan> {
  const storedPlan = await findPlan(db, definition.id);
  const firstDayOfMonth = `${now().slice(0, 7)}-01`;
  const periodStart = definition.periodStart ?? storedPlan?.periodStart ?? firstDayOfMonth;
  const plan = { ...definition, periodStart };
  await getPlanReference(db, plan.id).set(getStoredFields(plan));
  return plan;
}

/** Creates an Auth user with its account record, and returns a link that sets its password. */
export async function createAccount(
  { db, auth }: AdminServices,
  email: string,
  planId: string,
): Promise<string> {
  await assertPlanExists(db, planId);
  const existingUser = await auth.getUserByEmail(email).catch(ignoreUserNotFound);
  if (existingUser) {
    const { exists } = await getAccountReference(db, existingUser.uid).get();
    if (exists) throw new Error(`An account with the email ${email} already exists.`);
    // Left by an interrupted run, or registered through the API by someone who knows its password.
    await auth.deleteUser(existingUser.uid);
  }

  // The password is never shown. The suffix satisfies any character-class password policy.
  const { uid } = await auth.createUser({ email, password: `${randomUUID()}Aa1!` });
  const account: Account = {
    id: uid,
    email,
    planId,
    aiConsent: false,
    createdAt: now(),
    dataVersion: SCHEMA_VERSION,
  };
  await getAccountReference(db, uid).create(getStoredFields(account));
  return auth.generatePasswordResetLink(email);
}

/** Throws unless `email` has both an Auth user and an account record. */
export async function getUserId({ db, auth }: AdminServices, email: string): Promise<string> {
  const user = await auth.getUserByEmail(email).catch(ignoreUserNotFound);
  const account = user && (await getAccountReference(db, user.uid).get());
  if (!account?.exists) throw new Error(`No account has the email ${email}.`);
  return account.id;
}

export async function changePlan(
  services: AdminServices,
  email: string,
  planId: string,
): Promise<void> {
  await assertPlanExists(services.db, planId);
  await getAccountReference(services.db, await getUserId(services, email)).update({ planId });
}
