import { expect, test } from 'vitest';
import { createTool } from '../evidence/builders';
import { assessRequirement } from './builders';

test.each([
  ['You excel under pressure', 'Excel'],
  ['Excel in a fast-paced office', 'Excel'],
  ['A self-starter who excels at juggling priorities', 'Excel'],
  ['Drive To Excel', 'Excel'],
  ['Able to react calmly to emergencies', 'React'],
  ['React quickly to changing priorities', 'React'],
  ['Anticipate and react to customer needs', 'React'],
  ['Ensure swift resolution of complaints', 'Swift'],
  ['Swift decision making', 'Swift'],
  ['Growing a business by word of mouth', 'Word'],
  ['A way with words', 'Word'],
  ['Access to a car', 'Access'],
  ['A positive outlook', 'Outlook'],
  ['A creative spark', 'Spark'],
  ['Express ideas clearly', 'Express'],
  ['Working across several teams', 'Teams'],
  ['Experience of working with teams', 'Teams'],
])('"%s" does not name the tool %s', (requirement, name) => {
  expect(assessRequirement(requirement, createTool(name))).toMatchObject({
    coverage: 'partial',
    support: [],
  });
});

test.each([
  ['Advanced excel is essential', 'Excel'],
  ['Excel', 'Excel'],
  ['Excel modelling', 'Excel'],
  ['Excel to an advanced level', 'Excel'],
  ['Exposure to excel', 'Excel'],
  ['Able to use excel effectively', 'Excel'],
  ['STRONG EXCEL SKILLS', 'Excel'],
  ['Proficient in word, excel and outlook', 'Word'],
  ['Proficient in word, excel and outlook', 'Outlook'],
  ['Confident with Word to produce letters', 'Word'],
  ['Experience with react in a large codebase', 'React'],
  ['Swift and Kotlin', 'Swift'],
  ['Swift 5', 'Swift'],
  ['Spring Boot', 'Spring'],
  ['Sage payroll', 'Sage'],
  ['Epic charting', 'Epic'],
])('"%s" names the tool %s', (requirement, name) => {
  expect(assessRequirement(requirement, createTool(name)).coverage).toBe('covered');
});
