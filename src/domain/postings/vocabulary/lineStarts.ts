function choiceOf(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|')})`;
}

/** Capitalised words that start a line, and are never the second half of a product's name. */
export const LINE_OPENER = choiceOf(`
  Experience Ability Able Must Strong Excellent Knowledge Proficiency Proficient Familiarity Proven
  Demonstrated Understanding Minimum Bachelor Previous Prior Valid Willingness Exceptional Solid
  Current Good`);

/** Capitalised words that end a heading, or the last line before one. */
export const HEADING_WORD = choiceOf(`
  Qualifications Requirements Responsibilities Duties Skills Abilities Experience Education Benefits
  Description Summary Overview Required Preferred Functions Offer License Certification Degree`);
