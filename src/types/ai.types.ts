import * as v from 'valibot';
import { documentSettingsSchema } from './documentSettings.types';
import { daySchema, idSchema } from './fields.types';

/** Each timeout outlasts the one before it, so a run that the app gave up on cannot be charged. */
export const AI_TIMEOUTS_MS = { model: 50_000, hold: 55_000, app: 60_000, server: 90_000 } as const;

export const TAILOR_MODES = ['guided', 'light'] as const;
export type TailorMode = (typeof TAILOR_MODES)[number];

/** Asks the server to create the tailored CV together with its suggestions, or not at all. */
export const cvCopySchema = v.object({
  applicationId: idSchema,
  /** Absent if the CV is built from the evidence. */
  sourceCvId: v.optional(idSchema),
  defaultSettings: documentSettingsSchema,
});

/** One option for each job. The app makes the run's id, so that a request sent twice is one run. */
const runRequestSchema = v.variant('action', [
  v.object({
    action: v.literal('tailor'),
    runId: idSchema,
    cvId: idSchema,
    mode: v.picklist(TAILOR_MODES),
    copy: v.optional(cvCopySchema),
  }),
  v.object({ action: v.literal('refineHints'), runId: idSchema, applicationId: idSchema }),
  v.object({ action: v.literal('improveLetter'), runId: idSchema, applicationId: idSchema }),
]);
export type RunRequest = v.InferOutput<typeof runRequestSchema>;
export type JobName = RunRequest['action'];
/** A job whose result is reviewed card by card. Its subject is a CV's id, or an application's. */
export type ReviewedJob = Exclude<JobName, 'refineHints'>;
export type JobRequest<Name extends JobName> = Extract<RunRequest, { action: Name }>;

export const JOB_NAMES = runRequestSchema.options.map(({ entries }) => entries.action.literal);

export const aiRequestSchema = v.variant('action', [
  runRequestSchema,
  v.object({ action: v.literal('cancel'), runId: idSchema }),
  v.object({ action: v.literal('check'), runId: idSchema }),
]);
export type AiRequest = v.InferOutput<typeof aiRequestSchema>;

/** Why the server would not start a run. It travels as the details of the callable's error. */
export const aiRefusalSchema = v.object({
  reason: v.picklist([
    'noAccount',
    'noConsent',
    'notInPlan',
    'quota',
    'lastRunInUse',
    'alreadyRunning',
    'tooManyAttempts',
    'tooManyOutages',
    'notAvailable',
    'missing',
  ]),
  resetDate: v.optional(daySchema),
});
export type AiRefusal = v.InferOutput<typeof aiRefusalSchema>;

/** Why a run that started ended without a result. None of these is charged. */
export const aiFailureSchema = v.picklist([
  'timeout',
  'cancelled',
  'modelError',
  'modelBusy',
  'modelExhausted',
  'declined',
  'unusable',
  'nothingToSuggest',
  'tooLong',
  'serverError',
  'noAccount',
  'noConsent',
  'notInPlan',
  'quota',
  'missing',
]);
export type AiFailure = v.InferOutput<typeof aiFailureSchema>;

export const aiOutcomeSchema = v.variant('state', [
  v.object({ state: v.literal('pending') }),
  v.object({ state: v.literal('ready') }),
  v.object({ state: v.literal('failed'), failure: aiFailureSchema }),
]);
export type AiOutcome = v.InferOutput<typeof aiOutcomeSchema>;
