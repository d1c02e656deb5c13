import * as v from 'valibot';
import { optionalText, orAbsent, requiredText, timestampedEntries } from './fields.types';
import { emailSchema, phoneSchema, webLinkSchema } from './reach.types';

export const profileEntries = {
  name: requiredText(200, 'Enter your name.'),
  headline: optionalText(300),
  email: orAbsent(emailSchema),
  phone: orAbsent(phoneSchema),
  location: optionalText(200),
  links: v.pipe(v.array(webLinkSchema), v.maxLength(10, 'Keep at most 10 links.')),
  /** A further line of the header, such as a registration number or a work permit. */
  extraLine: optionalText(300),
  summary: optionalText(5000),
};

export const profileFieldsSchema = v.object(profileEntries);
export type ProfileFields = v.InferOutput<typeof profileFieldsSchema>;

export const profileSchema = v.object({ ...timestampedEntries, ...profileEntries });
export type Profile = v.InferOutput<typeof profileSchema>;
