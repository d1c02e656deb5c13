import * as v from 'valibot';
import {
  daySchema,
  freeText,
  idSchema,
  instantSchema,
  optionalText,
  orAbsent,
  requiredText,
  timestampedEntries,
} from './fields.types';
import { emailSchema, phoneSchema, webLinkSchema } from './reach.types';

export const STATUSES = ['saved', 'applied', 'interviewing', 'offer', 'closed'] as const;
export type Status = (typeof STATUSES)[number];

export const OUTCOMES = ['accepted', 'declined', 'rejected', 'withdrawn', 'noReply'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const PRIORITIES = ['high', 'medium', 'low'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const PAY_PERIODS = ['year', 'month', 'week', 'day', 'hour'] as const;
export type PayPeriod = (typeof PAY_PERIODS)[number];

export const APPLICATION_LIMITS = {
  postingText: 20_000,
  requirements: 50,
  requirement: 300,
  note: 5000,
  eventNote: 1000,
  interviews: 12,
  contacts: 12,
  source: 60,
  tags: 10,
  tag: 30,
  payAmount: 1e12,
} as const;

export const interviewSchema = v.object({
  id: idSchema,
  date: daySchema,
  /** Wall-clock time where the user is, `HH:mm`. */
  time: orAbsent(
    v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time, such as 14:30.')),
  ),
  /** An address, or a link to a call. */
  place: optionalText(2000),
  round: optionalText(60),
  people: optionalText(300),
  /** What the user means to ask. */
  questions: optionalText(2000),
  debrief: optionalText(2000),
  /** Set when the user dismisses the prompt for a debrief. */
  isDebriefSkipped: v.optional(v.boolean()),
});
export type Interview = v.InferOutput<typeof interviewSchema>;

export const contactSchema = v.object({
  id: idSchema,
  name: requiredText(200, 'Enter their name.'),
  role: optionalText(200),
  email: orAbsent(emailSchema),
  phone: orAbsent(phoneSchema),
});
export type Contact = v.InferOutput<typeof contactSchema>;

export const offerSchema = v.object({
  amount: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(APPLICATION_LIMITS.payAmount))),
  /** An ISO 4217 code. */
  currency: orAbsent(
    v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Enter a three-letter code, such as EUR.')),
  ),
  period: v.optional(v.picklist(PAY_PERIODS)),
  terms: optionalText(2000),
  replyByDate: orAbsent(daySchema),
});
export type Offer = v.InferOutput<typeof offerSchema>;

const tagsSchema = v.pipe(
  v.array(
    v.pipe(
      requiredText(APPLICATION_LIMITS.tag, 'Remove the empty tag.'),
      v.regex(/^[^,\n]*$/, 'A tag cannot hold a comma.'),
    ),
  ),
  v.maxLength(APPLICATION_LIMITS.tags, `Keep at most ${APPLICATION_LIMITS.tags} tags.`),
);

export const requirementsSchema = v.pipe(
  v.array(
    v.pipe(
      requiredText(APPLICATION_LIMITS.requirement, 'Remove the empty requirement.'),
      v.regex(/^[^\n]*$/, 'Keep each requirement to one line.'),
    ),
  ),
  v.maxLength(
    APPLICATION_LIMITS.requirements,
    `Keep at most ${APPLICATION_LIMITS.requirements} requirements.`,
  ),
);

/** The fields of the application editor, apart from the posting text. */
export const roleEntries = {
  title: requiredText(200, 'Enter the job title.'),
  employer: requiredText(200, 'Enter the employer.'),
  location: optionalText(200),
  url: orAbsent(webLinkSchema),
  requirements: requirementsSchema,
  /** Those of `requirements` that are not essential. Readers ignore any other line. */
  desirableRequirements: v.optional(requirementsSchema),
  deadline: orAbsent(daySchema),
  salaryNote: optionalText(300),
  /** Where the user found the role. */
  source: optionalText(APPLICATION_LIMITS.source),
  tags: v.optional(tagsSchema),
  priority: v.optional(v.picklist(PRIORITIES)),
};
export type Role = v.InferOutput<v.ObjectSchema<typeof roleEntries, undefined>>;

export const applicationSchema = v.object({
  ...timestampedEntries,
  ...roleEntries,
  status: v.picklist(STATUSES),
  statusDate: daySchema,
  /** While closed: where reopening leads, and why it closed. */
  previousStatus: v.optional(v.picklist(STATUSES)),
  outcome: v.optional(v.picklist(OUTCOMES)),
  /** The day each stage was first reached, so that Progress needs no timeline. */
  appliedDate: v.optional(daySchema),
  interviewingDate: v.optional(daySchema),
  offerDate: v.optional(daySchema),
  /** The next follow-up that is due, and the last one that was made. */
  followUpDate: orAbsent(daySchema),
  followedUpDate: v.optional(daySchema),
  offer: v.optional(offerSchema),
  interviews: v.optional(
    v.pipe(v.array(interviewSchema), v.maxLength(APPLICATION_LIMITS.interviews)),
  ),
  contacts: v.optional(v.pipe(v.array(contactSchema), v.maxLength(APPLICATION_LIMITS.contacts))),
  cvId: v.optional(idSchema),
  /** Which of the frozen copies the employer received. */
  sentCvId: v.optional(idSchema),
  sentLetterId: v.optional(idSchema),
  sentStatementId: v.optional(idSchema),
  /** Those of the three that a status move marked, as opposed to the user. */
  assumedSentIds: v.optional(v.pipe(v.array(idSchema), v.maxLength(3))),
});
export type Application = v.InferOutput<typeof applicationSchema>;

/** Stored apart from its application, which keeps the list light. */
export const postingSchema = v.object({
  ...timestampedEntries,
  postingText: freeText(APPLICATION_LIMITS.postingText),
});
export type Posting = v.InferOutput<typeof postingSchema>;

export const statusEventSchema = v.object({
  id: idSchema,
  from: v.optional(v.picklist(STATUSES)),
  to: v.picklist(STATUSES),
  /** The day it happened, which the user may set in the past. */
  date: daySchema,
  /** When it was recorded. */
  at: instantSchema,
  note: optionalText(APPLICATION_LIMITS.eventNote),
  outcome: v.optional(v.picklist(OUTCOMES)),
});
export type StatusEvent = v.InferOutput<typeof statusEventSchema>;

export const noteSchema = v.object({
  ...timestampedEntries,
  text: requiredText(APPLICATION_LIMITS.note, 'Write the note first.'),
});
export type Note = v.InferOutput<typeof noteSchema>;
