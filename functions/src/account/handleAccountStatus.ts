import type { AccountStatus } from '@/types/account.types';
import { idSchema } from '@/types/fields.types';
import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';
import { getAccountReference, ignoreUserNotFound, type AdminServices } from './adminServices';

const requestSchema = v.object({ userId: idSchema });

/**
 * Tells a device that was signed out whether to keep the user's unsaved text. It has no token by
 * then, so the request names the user id, which is random and reveals no e-mail address.
 */
export async function handleAccountStatus(
  { auth, db }: AdminServices,
  data: unknown,
): Promise<AccountStatus> {
  if (!v.is(requestSchema, data))
    throw new HttpsError('invalid-argument', 'userId must be a user id.');
  const user = await auth.getUser(data.userId).catch(ignoreUserNotFound);
  if (!user || !(await getAccountReference(db, user.uid).get()).exists) return 'deleted';
  return user.disabled ? 'disabled' : 'active';
}
