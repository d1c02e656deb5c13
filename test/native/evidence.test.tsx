import { fireEvent, screen, within } from '@testing-library/react-native';
import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { cv, evidence } from '../fixtures/smallCareer';
import { createApplication } from '../unit/applications/builders';
import { createSkill } from '../unit/evidence/builders';
import { listStoredRecords } from './support/fakeDatabase';
import { openApp, setAirplaneMode, advanceTime } from './support/openApp';
import { pressButton } from './support/userActions';

const records = [
  insertRecord(
    collections.applications,
    createApplication({ id: 'role', requirements: ['Stock forecasts', 'Payroll audits'] }),
  ),
  ...evidence.map((item) => insertRecord(collections.evidence, item)),
];

test('Acceptance 4: an end date before the start date shows a date error', async () => {
  await openApp('/evidence/contoso', { records });
  fireEvent.changeText(screen.getByLabelText('Start date'), '2022-05');
  fireEvent.changeText(screen.getByLabelText('End date'), '2021-01');
  await pressButton('Save');
  expect(screen.getByText('The end date can’t be before the start date.')).toBeOnTheScreen();
});

test('evidence added for a requirement is confirmed for it', async () => {
  await openApp('/applications/role/fit', { records });
  await pressButton('Add evidence');
  fireEvent.changeText(screen.getByLabelText('What you achieved'), 'Led the payroll audit');
  await pressButton('Save');
  expect(screen.getByLabelText('Payroll audits')).toHaveTextContent(/Confirmed by you.*Covered/);
});

test('a requirement with URL characters reaches the form unchanged', async () => {
  const requirement = 'C++ & C#? Travel up to 25%';
  await openApp('/applications/role/fit', {
    records: [
      insertRecord(
        collections.applications,
        createApplication({ id: 'role', requirements: [requirement] }),
      ),
    ],
  });
  await pressButton('Add evidence');
  expect(
    within(screen.getByLabelText('The role asks for')).getByText(requirement),
  ).toBeOnTheScreen();
});

test('the requirement’s label follows what is typed in the form', async () => {
  await openApp('/evidence/new?requirement=Payroll%20audits', { records });
  fireEvent.changeText(screen.getByLabelText('What you achieved'), 'Ran payroll');
  await advanceTime();
  expect(screen.getByText('Partial')).toBeOnTheScreen();
});

test('saving a correction links to the CV with the old wording', async () => {
  await openApp('/evidence/close', { records: [...records, insertRecord(collections.cvs, cv)] });
  fireEvent.changeText(screen.getByLabelText('What you achieved'), 'Cut the close by 25%');
  await pressButton('Save');
  await pressButton('Review');
  expect(screen.getByText('Your evidence has changed')).toBeOnTheScreen();
});

test('an achievement is inserted at the letter’s selection', async () => {
  await openApp('/applications/role/letter', { records });
  const input = screen.getByLabelText('Letter, line 3');
  fireEvent(input, 'focus');
  fireEvent.changeText(input, 'First. Second.');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 6, end: 6 } } });
  fireEvent.press(screen.getByRole('tab', { name: 'Evidence' }));
  await advanceTime();
  await pressButton('Insert: Built stock forecasts in Python');
  await advanceTime(1000);
  expect(listStoredRecords(collections.letter('role'))[0].lines[2].text).toBe(
    'First. I built stock forecasts in Python. Second.',
  );
});

test('interview notes stay readable in airplane mode', async () => {
  await openApp('/applications/role/interview', { records });
  await setAirplaneMode(true);
  expect(screen.getByText('Built stock forecasts in Python')).toBeOnTheScreen();
});

test('"Present" as the end date ticks the box', async () => {
  await openApp('/evidence/new?kind=experience', { records });
  fireEvent.changeText(screen.getByLabelText('End date'), 'Present');
  await advanceTime();
  expect(screen.getByRole('checkbox', { name: 'I currently work here' })).toBeChecked();
});

test('a project is saved with only its name', async () => {
  await openApp('/evidence/new?kind=experience', { records: [] });
  fireEvent.press(screen.getByRole('radio', { name: 'Project' }));
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Bus tracker');
  await pressButton('Save');
  expect(listStoredRecords(collections.evidence)).toMatchObject([
    { category: 'project', title: 'Bus tracker' },
  ]);
});

test('a language is saved with its level', async () => {
  await openApp('/evidence/new?kind=skill', { records: [] });
  fireEvent.press(screen.getByRole('checkbox', { name: 'This is a language that I speak' }));
  fireEvent.changeText(screen.getByLabelText('Language'), 'German');
  fireEvent.changeText(screen.getByLabelText('Level (optional)'), 'B2');
  await pressButton('Save');
  expect(listStoredRecords(collections.evidence)).toMatchObject([
    { name: 'German', isLanguage: true, proficiency: 'B2' },
  ]);
});

test('existing skills are put in a group together', async () => {
  const skills = [createSkill('SQL'), createSkill('Python')];
  await openApp('/evidence', {
    records: skills.map((item) => insertRecord(collections.evidence, item)),
  });
  await pressButton('Group skills');
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Data');
  for (const { name } of skills) fireEvent.press(screen.getByRole('checkbox', { name }));
  await pressButton('Save');
  expect(listStoredRecords(collections.evidence)).toMatchObject([
    { group: 'Data' },
    { group: 'Data' },
  ]);
});
