export const ADVERT_FIELDS = [
  'title',
  'employer',
  'location',
  'salaryNote',
  'deadline',
  'url',
] as const;
export type AdvertField = (typeof ADVERT_FIELDS)[number];

export type AdvertDetails = Partial<Record<AdvertField, string>>;

/** What a pasted advert or a job page proposes for the application form. */
export interface Advert {
  /** Only the fields that the advert states clearly. */
  details: AdvertDetails;
  /** Likely values of each field, best first, for the user to choose from. */
  suggestions: Partial<Record<AdvertField, string[]>>;
  /** The input itself or, for HTML, its readable text. */
  postingText: string;
  requirements: string[];
  desirableRequirements: string[];
}
