import { fireEvent, screen } from '@testing-library/react-native';
import { getBody } from '../../src/domain/lines/lineText';
import { collections } from '../../src/domain/records/collections';
import { insertAnswer, readyToWrite } from '../fixtures/letters';
import { listStoredRecords } from './support/fakeDatabase';
import { setKeyboardVisible } from './support/keyboard';
import { openApp, setAirplaneMode, advanceTime } from './support/openApp';
import { pressButton } from './support/userActions';

const openAnswer = () =>
  openApp('/applications/role/answers/coaching', {
    records: [...readyToWrite, insertAnswer('role', 'I listen.')],
  });

test('a first draft is saved with the sentence typed into its prompt', async () => {
  await openApp('/applications/role/letter', { records: readyToWrite });
  await pressButton('Write a first draft');
  fireEvent.changeText(screen.getByPlaceholderText(/^Why do you want/), 'I like your shops.');
  await advanceTime(1000);
  expect(getBody(listStoredRecords(collections.letter('role'))[0].lines)).toContain(
    'I like your shops.\n\nAs Junior Analyst at Contoso, I built stock forecasts in Python.',
  );
});

test('a first draft keeps the recipient that was typed before it', async () => {
  await openApp('/applications/role/letter', { records: readyToWrite });
  fireEvent.changeText(screen.getByLabelText('Recipient'), 'Jo Bloggs\n1 High Street');
  await pressButton('Write a first draft');
  expect(screen.getByLabelText('Recipient')).toHaveDisplayValue('Jo Bloggs\n1 High Street');
});

test('a reworded line is not discarded without a question', async () => {
  await openAnswer();
  fireEvent.changeText(screen.getByDisplayValue('I listen.'), 'I coached [number] people.');
  await pressButton('Copy answer');
  await pressButton('Fill it in');
  fireEvent.changeText(screen.getByLabelText('Your wording'), 'I coached my team.');
  await pressButton('Cancel');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an answer’s count stays in view while the keyboard is open', async () => {
  await openAnswer();
  await setKeyboardVisible(true);
  fireEvent.changeText(screen.getByDisplayValue('I listen.'), 'I listen first.');
  expect(screen.getByText('3 of 5 words')).toBeOnTheScreen();
});

test('an answer can be copied in airplane mode', async () => {
  await openAnswer();
  await setAirplaneMode(true);
  expect(screen.getByRole('button', { name: 'Copy answer' })).toBeEnabled();
});

test('an answer with a placeholder can be copied in airplane mode', async () => {
  await openApp('/applications/role/answers/coaching', {
    records: [...readyToWrite, insertAnswer('role', 'I coached [number] people.')],
  });
  await setAirplaneMode(true);
  await pressButton('Copy answer');
  expect(screen.getByRole('button', { name: 'Copy anyway' })).toBeEnabled();
});
