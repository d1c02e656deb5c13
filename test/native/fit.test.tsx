import { screen, within } from '@testing-library/react-native';
import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { createApplication } from '../unit/applications/builders';
import { createAchievement, createExperience } from '../unit/evidence/builders';
import { confirmItems, createAnswers, createVerdictAnswer } from '../unit/fit/builders';
import { openApp, setAirplaneMode } from './support/openApp';
import { pressElement } from './support/userActions';

const mentored = createAchievement('Mentored two students');
const floodRepair = createAchievement('Reopened after a flood');
const job = createExperience('Staff Nurse', { startDate: '2020-01', endDate: '2022-03' });

function openRole(route: string, requirements: string[], ...answers) {
  return openApp(`/applications/role/${route}`, {
    records: [
      insertRecord(collections.applications, createApplication({ id: 'role', requirements })),
      insertRecord(collections.fitAnswers, createAnswers('role', ...answers)),
      ...[mentored, floodRepair, job].map((item) => insertRecord(collections.evidence, item)),
    ],
  });
}

test('an answer opens the next requirement', async () => {
  await openRole('fit', ['Welding', 'Mentoring']);
  await pressElement('checkbox', 'Doesn’t apply');
  expect(screen.getByRole('button', { name: /^Mentoring/ })).toBeExpanded();
});

test('a dismissed suggestion can be restored', async () => {
  await openRole('fit', ['Mentoring']);
  await pressElement('button', 'Dismiss Mentored two students');
  expect(screen.queryByLabelText('May be related')).toBeNull();
  await pressElement('button', 'Restore 1 dismissed');
  expect(screen.getByLabelText('May be related')).toHaveTextContent(/Mentored two students/);
});

test('a length of time lists the related job with its length', async () => {
  await openRole('fit', ['18 months post registration experience']);
  expect(screen.getByLabelText('May be related')).toHaveTextContent(
    /Staff Nurse.*2 years 3 months/,
  );
});

test('answers are disabled in airplane mode', async () => {
  await openRole('fit', ['Mentoring']);
  await setAirplaneMode(true);
  expect(screen.getByRole('checkbox', { name: 'Confirm Mentored two students' })).toBeDisabled();
});

test('interview notes list the confirmed item', async () => {
  await openRole('interview', ['Resilience'], confirmItems('Resilience', floodRepair));
  expect(
    within(screen.getByLabelText('Your evidence')).getByText('Reopened after a flood'),
  ).toBeOnTheScreen();
});

test('interview notes list a real gap although its keywords match', async () => {
  await openRole(
    'interview',
    ['Mentored students'],
    createVerdictAnswer('Mentored students', 'gap'),
  );
  expect(screen.getByLabelText('Gaps to be ready for')).toHaveTextContent(/Mentored students/);
});
