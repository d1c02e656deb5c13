import { expect, test } from 'vitest';
import { createAchievement, createTool } from '../evidence/builders';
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
  ['Understanding of team dynamics', 'Dynamics'],
  ['Join us on an epic journey', 'Epic'],
  ['Able to drive', 'Drive'],
  ['Meet deadlines', 'Meet'],
  ['Complete forms accurately', 'Forms'],
  ['Good with numbers', 'Numbers'],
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
  ['Experience with rust or java', 'Rust'],
  ['Google Drive', 'Drive'],
  ['Sage payroll', 'Sage'],
  ['Epic charting', 'Epic'],
])('"%s" names the tool %s', (requirement, name) => {
  expect(assessRequirement(requirement, createTool(name)).coverage).toBe('covered');
});

test('an everyday word that says what is required still finds its evidence', () => {
  const achievement = createAchievement('Driving a van on 40 rounds');
  const row = assessRequirement('Able to drive', createTool('Google Drive'), achievement);
  expect(row.support).toEqual([achievement]);
});
