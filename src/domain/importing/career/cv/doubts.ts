/** What the preview asks about an item that may have been misread. */
export const DOUBTS = {
  name: 'Is this your full name?',
  swapped: 'Are the title and the employer the right way round?',
  fields: 'Are the title and the employer right?',
  inheritedEmployer: 'The employer is taken from the job above. Is it the same one?',
  dates: 'Are the dates right?',
  kind: 'Is this a job?',
  institution: 'Are the qualification and the institution right?',
};

export function describeAmbiguousDate(date: string): string {
  return `In “${date}”, either number could be the month, so only the year was kept.`;
}
