import { collections } from '@/domain/records/collections';
import { act, screen } from '@testing-library/react-native';
import { buildDocumentRecords } from '../fixtures/documents';
import { server } from './support/fakeDatabase';
import { openApp, advanceTime } from './support/openApp';

test.each([
  { cause: 'deleted', fields: { deleted: true }, expectedCount: 1 },
  { cause: 'only missing from the list', fields: { schemaVersion: 3 }, expectedCount: 0 },
])(
  'evidence that is $cause gives $expectedCount offers to update the CV',
  async ({ fields, expectedCount }) => {
    await openApp('/cvs/cv', { records: buildDocumentRecords() });
    const { path } = collections.evidence;
    await act(async () =>
      server.storeDocuments([{ path, id: 'achievement', fields: { ...fields, revision: 2 } }]),
    );
    await advanceTime();

    expect(screen.queryAllByText('Your evidence has changed')).toHaveLength(expectedCount);
  },
);
