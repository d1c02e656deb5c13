import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { addMonths } from 'date-fns/addMonths';
import { buildUsageChange } from '../../dev/seed/plans';
import { getBody } from '../../src/domain/lines/lineText';
import { collections } from '../../src/domain/records/collections';
import { callServer } from '../../src/services/firebase/callServer';
import { readyToTailor, SUGGESTED, buildReadyRunSeed } from '../fixtures/tailoring';
import { listStoredRecords } from './support/fakeDatabase';
import { openApp, setAirplaneMode, advanceTime } from './support/openApp';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const TWO_DECIDED = { decisions: { summary: 'accepted', job: 'kept' } };

const getLastButton = (name: string) => screen.getAllByRole('button', { name }).at(-1);

async function pressButton(name: string) {
  fireEvent.press(getLastButton(name));
  await advanceTime();
}

beforeEach(() => {
  // Every run stays pending.
  jest
    .mocked(callServer)
    .mockReset()
    .mockReturnValue(new Promise(() => undefined));
});

test('Acceptance 6: Not now closes the bottom sheet without an AI call', async () => {
  await openApp('/applications/role/tailor', { records: readyToTailor });
  expect(screen.getByText('What is sent')).toBeOnTheScreen();
  await pressButton('Not now');

  expect(screen.queryByText('What is sent')).toBeNull();
  expect(getLastButton('Tailor by hand')).toBeEnabled();
  expect(callServer).not.toHaveBeenCalled();
});

test('Allow in the bottom sheet enables a run', async () => {
  await openApp('/applications/role/tailor', { records: readyToTailor });
  await pressButton('Allow');
  await pressButton('Get suggestions');

  expect(screen.getByText('Working on your suggestions')).toBeOnTheScreen();
  expect(jest.mocked(callServer).mock.calls).toMatchObject([['runAi', { mode: 'guided' }, 60_000]]);
});

test('Acceptance 8: export is blocked, and the undecided card is highlighted', async () => {
  await openApp('/cvs/tailored/review', { records: buildReadyRunSeed(TWO_DECIDED) });
  await pressButton('Export PDF');
  const card = within(screen.getByLabelText('Skills'));
  expect(card.getByText('Decide this one before you export.')).toBeOnTheScreen();
});

test('Accept writes the suggestion to the CV', async () => {
  await openApp('/cvs/tailored/review', { records: buildReadyRunSeed(TWO_DECIDED) });
  await pressButton('Accept');
  const { sections } = listStoredRecords(collections.cvs).find(({ id }) => id === 'tailored');
  expect(getBody(sections.at(-1).lines)).toBe(SUGGESTED.skills);
});

test('unticking a line of an accepted suggestion restores its original', async () => {
  await openApp('/cvs/tailored/review', {
    records: buildReadyRunSeed({ decisions: { job: 'accepted' } }),
  });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Trained 14 new starters' }));
  await advanceTime();
  const { sections } = listStoredRecords(collections.cvs).find(({ id }) => id === 'tailored');
  expect(sections[1].lines.at(-1).text).toBe('Trained 4 new starters');
});

test('saving empty own wording asks first', async () => {
  await openApp('/cvs/tailored/review', { records: buildReadyRunSeed() });
  await pressButton('Write my own');
  fireEvent.changeText(screen.getByLabelText('Your wording'), ' ');
  await pressButton('Save');
  expect(screen.getByText('Leave this section empty?')).toBeOnTheScreen();
  expect(
    listStoredRecords(collections.suggestions('run')).map(({ decision }) => decision),
  ).not.toContain('custom');
});

test('decisions are disabled offline', async () => {
  await openApp('/cvs/tailored/review', { records: buildReadyRunSeed() });
  await setAirplaneMode(true);
  for (const name of ['Accept', 'Keep original', 'Write my own', 'Discard'])
    expect(getLastButton(name)).toBeDisabled();
});

test('the runs come back at the reset while the screen is open', async () => {
  await openApp('/applications/role/tailor', { records: [...readyToTailor, buildUsageChange(30)] });
  expect(screen.getByText('0 of 30 AI runs left')).toBeOnTheScreen();

  jest.setSystemTime(addMonths(Date.now(), 1));
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText('30 of 30 AI runs left')).toBeOnTheScreen();
});
