import * as v from 'valibot';
import { emailSchema } from './reach.types';

export const resetRequestSchema = v.object({ email: emailSchema });

export const credentialsSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password.')),
});
export type Credentials = v.InferOutput<typeof credentialsSchema>;
