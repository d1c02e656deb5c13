import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { standingIn, type Standing } from '../../domain/cv/usage';
import { shelves } from '../../domain/records/shelves';
import { useRecords } from '../../hooks/useRecords';
import type { Evidence } from '../../types/evidence.types';
import { countOf } from '../../utils/text';
import { Panel } from '../layout/Panel';
import { Row } from '../layout/Row';
import { OldWordingSent } from './OldWordingSent';

interface Props {
  item: Evidence;
}

const STANDINGS: Record<Standing, string> = {
  current: 'Up to date',
  waiting: 'Has the old wording. Open it to review the update.',
  left: 'Keeps the old wording, as you chose',
};

/** The CVs that use an item, and the employers who read it before it was changed. */
export const EvidenceUsage = memo(function EvidenceUsage({ item }: Props): ReactElement {
  const cvs = useRecords(shelves.cvs).value ?? [];
  const applications = useRecords(shelves.applications).value;
  const uses = cvs.flatMap((cv) => {
    const standing = standingIn(cv.sections, item);
    return standing ? { cv, standing } : [];
  });
  const wasEdited = item.revision > 1 || item.updatedAt !== item.createdAt;

  return (
    <>
      {uses.length > 0 && (
        <Panel title={`Used in ${countOf(uses.length, 'CV')}`}>
          <View>
            {uses.map(({ cv, standing }) => (
              <Row
                key={cv.id}
                title={cv.name}
                subtitle={STANDINGS[standing]}
                icon={standing === 'waiting' ? 'sync-alert' : 'file-document-outline'}
                tone={standing === 'waiting' ? 'warning' : 'neutral'}
                onPress={() => router.push(`/cvs/${cv.id}`)}
              />
            ))}
          </View>
        </Panel>
      )}
      {wasEdited && applications && <OldWordingSent item={item} applications={applications} />}
    </>
  );
});
