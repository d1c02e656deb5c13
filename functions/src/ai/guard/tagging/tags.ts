/** The writer works for an `employer`, applies to a `prospect`, and has a record from an `issuer`. */
export const ORGANISATION_TAGS = ['employer', 'client', 'issuer'] as const;

/** In "first-class BSc degree in Physics", these are the tags of the four parts, in order. */
export const QUALIFICATION_TAGS = ['grade', 'credential', 'cue', 'subject'] as const;

/** `since` is a start that lasts until today. `award` dates a qualification, and `event` any work. */
export const DATE_TAGS = ['since', 'start', 'end', 'award', 'event'] as const;

export const CLAIM_TAGS = [...ORGANISATION_TAGS, ...QUALIFICATION_TAGS, ...DATE_TAGS] as const;
export const NEUTRAL_TAGS = ['other', 'title', 'tool', 'place', 'prospect'] as const;

/** In the order of the model's labels. */
export const TAGS = [...NEUTRAL_TAGS, ...CLAIM_TAGS] as const;
export type Tag = (typeof TAGS)[number];
