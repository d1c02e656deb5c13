import * as v from 'valibot';
import { completeLink, isWebLink } from '../utils/links';
import { freeText } from './fields.types';

export const emailSchema = v.pipe(
  freeText(254),
  v.trim(),
  v.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an e-mail address, such as name@company.com.'),
);

/** Accepts any stored text, so that a record saved before `typedPhoneSchema` stays readable. */
export const phoneSchema = freeText(50);

const MIN_PHONE_DIGITS = 5;

/** For forms. Words may stand beside the digits, as in `020 7946 0000 ext. 12`. */
export const typedPhoneSchema = v.pipe(
  phoneSchema,
  v.check(
    (phone) => !phone.includes('@') && (phone.match(/\p{Nd}/gu) ?? []).length >= MIN_PHONE_DIGITS,
    'Enter a phone number, such as +44 7700 900123.',
  ),
);

export const webLinkSchema = v.pipe(
  v.string(),
  v.transform(completeLink),
  v.check(isWebLink, 'Enter a web address, such as company.com/jobs.'),
  freeText(2000),
);
