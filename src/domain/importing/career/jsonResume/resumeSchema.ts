import * as v from 'valibot';
import { normalizeSpaces } from '@/utils/text';

// The format requires no field, and people write these files by hand: a year may be a number.
const text = v.pipe(
  v.nullish(v.union([v.string(), v.number()]), ''),
  v.transform((value) => normalizeSpaces(String(value)).trim()),
);

const texts = v.pipe(
  v.union([v.array(text), text]),
  v.transform((value) => [value].flat().filter(Boolean)),
);
const optionalTexts = v.optional(texts, []);

function createTextFields<const Name extends string>(
  ...names: Name[]
): Record<Name, v.OptionalSchema<typeof text, ''>> {
  return v.entriesFromList(names, v.optional(text, ''));
}

export const basicsSchema = v.object({
  ...createTextFields('name', 'label', 'email', 'phone', 'url', 'website', 'summary'),
  location: v.optional(
    v.union([text, v.object(createTextFields('city', 'region', 'countryCode'))]),
    '',
  ),
  profiles: v.nullish(v.array(v.object(createTextFields('url'))), []),
});

/** `company` is the first versions' word for `name`, and volunteers have an `organization`. */
export const workSchema = v.object({
  ...createTextFields('name', 'company', 'organization', 'position', 'location'),
  ...createTextFields('startDate', 'endDate', 'summary', 'description'),
  highlights: optionalTexts,
  current: v.nullish(v.boolean()),
});

export const educationSchema = v.object({
  ...createTextFields('institution', 'area', 'studyType', 'startDate', 'endDate', 'score', 'gpa'),
  courses: optionalTexts,
});

export const certificateSchema = v.object(createTextFields('name', 'issuer', 'date'));
export const awardSchema = v.object(createTextFields('title', 'awarder', 'date', 'summary'));
export const publicationSchema = v.object(
  createTextFields('name', 'publisher', 'releaseDate', 'summary'),
);
export const projectSchema = v.object({
  ...createTextFields('name', 'entity', 'description', 'location', 'startDate', 'endDate', 'url'),
  highlights: optionalTexts,
  keywords: optionalTexts,
  roles: optionalTexts,
  current: v.nullish(v.boolean()),
});
export const languageSchema = v.object(createTextFields('language', 'fluency'));
export const referenceSchema = v.object(createTextFields('name', 'reference'));

/** `group` and `kind` are the app's own additions to the format. */
export const keywordGroupSchema = v.pipe(
  v.unknown(),
  v.transform((group) => (typeof group === 'string' ? { name: group } : group)),
  v.object({ ...createTextFields('name', 'level', 'group', 'kind'), keywords: optionalTexts }),
);
