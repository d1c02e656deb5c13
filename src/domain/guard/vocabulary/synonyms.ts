const GROUPS = [
  'staff team people person employee employees colleague colleagues coworkers teammates workforce',
  'mathematics maths math',
  'licence license licences licenses licensed licenced',
  'driving driver drivers',
  'registered registration',
  'saint st',
  'senior sr',
  'junior jr',
  'university uni universitat universidad universite universidade universita universiteit',
  'apprentice apprenticeship',
  'certificate cert',
  'programme program programmes programs',
  'introduction intro introductory',
  'analyst analysts analytics analysis',
  'electrician electrical',
  'accountant accounting accountancy',
  'teacher teaching',
];

/** Words that state the same fact, each leading to the first of its group. */
export const SYNONYMS: ReadonlyMap<string, string> = new Map(
  GROUPS.flatMap((group) => {
    const [first = '', ...others] = group.split(' ');
    return others.map((word) => [word, first] as const);
  }),
);
