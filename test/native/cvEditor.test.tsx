import { fireEvent, screen } from '@testing-library/react-native';
import { collections } from '../../src/domain/records/collections';
import { buildTailoredCvSeed, ORIGINAL, readyToTailor } from '../fixtures/tailoring';
import { listStoredRecords } from './support/fakeDatabase';
import { setKeyboardVisible } from './support/keyboard';
import { advanceTime, openApp, setAirplaneMode } from './support/openApp';

const JOB_LABEL = 'Analyst, Northwind text';
const [FIRST_BULLET, SECOND_BULLET] = ORIGINAL.job.replaceAll('• ', '').split('\n');
const BACKSPACE = { nativeEvent: { key: 'Backspace' } };

const getJobLines = () =>
  screen.getAllByLabelText(JOB_LABEL, { exact: false }).map(({ props }) => props.value);

function setCursor(label: string, offset: number) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent(input, 'selectionChange', {
    nativeEvent: { selection: { start: offset, end: offset } },
  });
  return input;
}

const openEditor = () => openApp('/cvs/base', { records: readyToTailor });

// The keyboard's state outlives a test, and an open keyboard hides the export bar.

test('typing saves the CV', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Summary text'), 'Analyst and coach.');
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(listStoredRecords(collections.cvs)[0].sections[0].lines[0].text).toBe(
    'Analyst and coach.',
  );
});

test('the toolbar moves the line that contains the cursor', async () => {
  await openEditor();
  setCursor(JOB_LABEL, 3);
  fireEvent.press(screen.getByRole('button', { name: 'Move line down' }));
  await advanceTime();
  expect(getJobLines()).toEqual([SECOND_BULLET, FIRST_BULLET]);
});

test('the export bar is hidden while the keyboard is open', async () => {
  await openEditor();
  expect(screen.getByText('Export PDF')).toBeOnTheScreen();
  await setKeyboardVisible(true);
  expect(screen.queryByText('Export PDF')).toBeNull();
});

test('Enter splits a bullet at the cursor', async () => {
  await openEditor();
  const input = setCursor(JOB_LABEL, 'Trained 4 '.length);
  fireEvent(input, 'submitEditing');
  await advanceTime();
  expect(getJobLines()).toEqual(['Trained 4 ', 'new starters', SECOND_BULLET]);
});

test('Backspace at the start of a bullet joins it to the one before', async () => {
  await openEditor();
  fireEvent(setCursor(`${JOB_LABEL}, line 2`, 0), 'keyPress', BACKSPACE);
  await advanceTime();
  expect(getJobLines()).toEqual([FIRST_BULLET + SECOND_BULLET]);
});

test('Backspace inside a bullet is left to the input', async () => {
  await openEditor();
  fireEvent(setCursor(`${JOB_LABEL}, line 2`, 1), 'keyPress', BACKSPACE);
  await advanceTime();
  expect(getJobLines()).toEqual([FIRST_BULLET, SECOND_BULLET]);
});

test('pasted lines become bullets', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText(JOB_LABEL), `${FIRST_BULLET}\n- One\n- Two`);
  await advanceTime();
  expect(getJobLines()).toEqual([FIRST_BULLET, 'One', 'Two', SECOND_BULLET]);
});

test('one tap puts the bullet that answers the role first', async () => {
  await openApp('/cvs/tailored', { records: buildTailoredCvSeed() });
  fireEvent.press(screen.getByRole('button', { name: 'Pick for this role' }));
  await advanceTime();
  expect(getJobLines()).toEqual([SECOND_BULLET, FIRST_BULLET]);
});

test('Export mentions a figure that the evidence lacks', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Summary text'), 'Saved 99% of costs.');
  await advanceTime();
  fireEvent.press(screen.getByText('Export PDF'));
  await advanceTime();
  expect(screen.getByText('“99%” is nowhere in your evidence.')).toBeOnTheScreen();
});

test('a version is restored from History', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Summary text'), 'A summary that I regret.');
  for (const name of ['History', /^Before the day’s edits/, 'Restore']) {
    await advanceTime(1000);
    fireEvent.press(screen.getByRole('button', { name }));
  }
  await advanceTime(1000);
  expect(screen.getByLabelText('Summary text')).toHaveDisplayValue(ORIGINAL.summary);
});

test('the editor is read-only in airplane mode', async () => {
  await openEditor();
  await setAirplaneMode(true);
  expect(screen.getByLabelText('Summary text')).toHaveProp('readOnly', true);
  expect(screen.getByRole('button', { name: 'Add section' })).toBeDisabled();
});
