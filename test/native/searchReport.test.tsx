import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { buildApplication } from '../support/applications';
import { openApp } from './support/openApp';
import { pressButton, pressElement } from './support/userActions';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the search report’s CSV reaches the share sheet', async () => {
  await openApp('/report', { records: buildApplication('northwind', { status: 'applied' }) });
  await pressElement('radio', 'All');
  await pressButton('Export CSV');
  await pressButton('Share');

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toContain('"2025-01-06","Northwind","Data Analyst"');
});
