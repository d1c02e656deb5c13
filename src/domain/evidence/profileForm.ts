import * as v from 'valibot';
import { orAbsent } from '../../types/fields.types';
import { profileEntries, type ProfileFields } from '../../types/profile.types';
import { typedPhoneSchema, webLinkSchema } from '../../types/reach.types';

const typedLinksSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(/[,;]?\s|[,;]$/).filter(Boolean)),
  v.check(
    (links) => links.every((link) => v.is(webLinkSchema, link)),
    ({ input }) =>
      `“${input.find((link) => !v.safeParse(webLinkSchema, link).success)?.slice(0, 40)}” is not a web address. Enter one a line, such as linkedin.com/in/you.`,
  ),
  profileEntries.links,
);

export const profileFormSchema = v.object({
  ...profileEntries,
  phone: orAbsent(typedPhoneSchema),
  links: typedLinksSchema,
});
export type ProfileForm = v.InferInput<typeof profileFormSchema>;

export function getProfileValues(profile: ProfileFields | undefined): ProfileForm {
  const {
    name = '',
    headline = '',
    email = '',
    phone = '',
    location = '',
    extraLine = '',
    summary = '',
    links = [],
  } = profile ?? {};
  return { name, headline, email, phone, location, extraLine, summary, links: links.join('\n') };
}
