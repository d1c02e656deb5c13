import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { collections } from '../../src/domain/records/collections';
import { buildApplication } from '../support/applications';
import { listStoredRecords } from './support/fakeDatabase';
import { openApp, advanceTime } from './support/openApp';
import { pressElement } from './support/userActions';

async function startSelecting() {
  const titles = ['Baker', 'Nurse', 'Pilot'];
  await openApp('/applications', {
    records: titles.flatMap((title) => buildApplication(title, { title })),
  });
  fireEvent(screen.getByText('Baker'), 'longPress');
  await advanceTime();
}

const getStatuses = () => listStoredRecords(collections.applications).map(({ status }) => status);

test('a long press starts a selection, which closes together and has one Undo', async () => {
  await startSelecting();
  await pressElement('checkbox', /Pilot/);
  await pressElement('button', 'Close');
  await pressElement('radio', 'Withdrawn');
  await pressElement('button', 'Close 2');
  expect(getStatuses()).toEqual(['closed', 'saved', 'closed']);
  await pressElement('button', 'Undo');

  expect(getStatuses()).toEqual(['saved', 'saved', 'saved']);
});

test('the system’s Back ends the selection', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startSelecting();
  const [, handleBackPress] = addListener.mock.lastCall;
  act(() => void expect(handleBackPress()).toBe(true));

  expect(screen.queryByRole('checkbox')).toBeNull();
});
