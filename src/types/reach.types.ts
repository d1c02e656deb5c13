import * as v from 'valibot';
import { completeLink, isWebLink } from '../utils/links';
import { freeText } from './fields.types';

export const emailSchema = v.pipe(
  freeText(254),
  v.trim(),
  v.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an e-mail address, such as name@company.com.'),
);

export const phoneSchema = freeText(50);

export const webLinkSchema = v.pipe(
  v.string(),
  v.transform(completeLink),
  v.check(isWebLink, 'Enter a web address, such as company.com/jobs.'),
  freeText(2000),
);
