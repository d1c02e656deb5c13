import { fireEvent, screen } from '@testing-library/react-native';
import { collections } from '../../src/domain/records/collections';
import { readyToTailor, withTailoredCv } from '../fixtures/tailoring';
import { stored } from './support/fakeDatabase';
import { setKeyboardVisible } from './support/keyboard';
import { openApp, setAirplaneMode, settle } from './support/openApp';

const openEditor = () => openApp('/cvs/base', { records: readyToTailor });

test('typing saves the CV', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Summary text'), 'Analyst and coach.');
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await settle(1000);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(stored(collections.cvs)[0].sections[0].lines[0].text).toBe('Analyst and coach.');
});

test('the toolbar moves the line that contains the cursor', async () => {
  await openEditor();
  const input = screen.getByLabelText('Analyst, Northwind text');
  fireEvent(input, 'focus');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });
  fireEvent.press(screen.getByRole('button', { name: 'Move line down' }));
  await settle();
  expect(screen.getByLabelText('Analyst, Northwind text, line 2')).toHaveDisplayValue(
    'Trained 4 new starters',
  );
});

test('the export bar is hidden while the keyboard is open', async () => {
  await openEditor();
  expect(screen.getByText('Export PDF')).toBeOnTheScreen();
  await setKeyboardVisible(true);
  expect(screen.queryByText('Export PDF')).toBeNull();
});

test('the Role tab ticks off what was typed in the Text tab', async () => {
  await openApp('/cvs/tailored', { records: withTailoredCv() });
  fireEvent.changeText(screen.getByLabelText('Summary text'), 'I build Tableau dashboards.');
  await settle();
  fireEvent.press(screen.getByRole('tab', { name: 'Role 2/2' }));
  await settle();
  expect(screen.getAllByLabelText('Covered')).toHaveLength(2);
});

test('the editor is read-only in airplane mode', async () => {
  await openEditor();
  await setAirplaneMode(true);
  expect(screen.getByLabelText('Summary text')).toHaveProp('readOnly', true);
  expect(screen.getByRole('button', { name: 'Add section' })).toBeDisabled();
});
