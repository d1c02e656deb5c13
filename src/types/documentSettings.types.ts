import * as v from 'valibot';

export const DESIGNS = ['classic', 'modern', 'compact'] as const;
export type Design = (typeof DESIGNS)[number];

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

/** BCP 47 language tags. */
export const LANGUAGES = ['en-GB', 'en-US', 'de', 'fr', 'es', 'it', 'nl', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

/** In points. Word stores sizes in half points. */
export const TEXT_SIZES = [9.5, 10, 10.5, 11, 11.5, 12] as const;

/** Offsets from the design's own spacing or margins. */
export const SCALE_STEPS = [-3, -2, -1, 0, 1, 2, 3] as const;
export type ScaleStep = (typeof SCALE_STEPS)[number];

export const PAGE_LIMITS = [1, 2, 3] as const;
export type PageLimit = (typeof PAGE_LIMITS)[number];

/** Everything about a document other than its words. It is always copied whole. */
export const documentSettingsSchema = v.object({
  design: v.picklist(DESIGNS),
  /** A document keeps the version that it was laid out in, so a redesign never repaginates it. */
  designVersion: v.picklist([1, 2]),
  paper: v.picklist(PAPERS),
  language: v.picklist(LANGUAGES),
  /** Absent for the design's own. */
  textSize: v.optional(v.picklist(TEXT_SIZES)),
  spacing: v.picklist(SCALE_STEPS),
  margins: v.picklist(SCALE_STEPS),
  /** `#RRGGBB`. Absent for the design's own. */
  accentColor: v.optional(v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/))),
  /** The layout reduces spacing, margins and text size as far as this page count needs. */
  maxPages: v.optional(v.picklist(PAGE_LIMITS)),
  /** Prints the name and the page number on every page after the first. */
  hasRunningHeader: v.boolean(),
  /** Prints consecutive roles at one employer under its name. */
  groupsRolesByEmployer: v.boolean(),
  /** Prints a section of one word as a labelled line, without a heading. */
  inlinesShortSections: v.boolean(),
});
export type DocumentSettings = v.InferOutput<typeof documentSettingsSchema>;
