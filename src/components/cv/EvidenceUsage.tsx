import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { ReferenceStatus } from '../../domain/corrections/references';
import { getUsageStatus, STATUS_ORDER } from '../../domain/corrections/usageIndex';
import { getWording } from '../../domain/cv/wording';
import { useApplications } from '../../hooks/applications/useApplication';
import { useCvSummaries } from '../../hooks/cv/useCvSummaries';
import type { Evidence } from '../../types/evidence.types';
import { countOf } from '../../utils/text';
import { Row } from '../controls/Row';
import { FirstFew } from '../evidence/FirstFew';
import { Panel } from '../layout/Panel';
import { OldWordingSent } from './OldWordingSent';

interface Props {
  item: Evidence;
}

const STATUS_LABELS: Record<ReferenceStatus, string> = {
  current: 'Up to date',
  waiting: 'Has the old wording. Open it to review the update.',
  kept: 'Keeps its own wording, as you chose',
};

const INITIAL_ROW_COUNT = 5;

/** The CVs that use an item, and the employers who read it before it was changed. */
export const EvidenceUsage = memo(function EvidenceUsage({ item }: Props): ReactElement {
  const cvs = useCvSummaries().value ?? [];
  const applications = useApplications().value;
  const usages = cvs.flatMap((cv) => {
    const status = getUsageStatus(cv.usageIndex, getWording(item));
    return status ? { cv, status } : [];
  });
  usages.sort(
    (first, second) => STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status),
  );
  const wasEdited = item.updatedAt !== item.createdAt;

  return (
    <>
      {usages.length > 0 && (
        <Panel title={`Used in ${countOf(usages.length, 'CV')}`}>
          <FirstFew items={usages} count={INITIAL_ROW_COUNT}>
            {({ cv, status }) => (
              <Row
                key={cv.id}
                title={cv.name}
                subtitle={STATUS_LABELS[status]}
                icon={status === 'waiting' ? 'sync-alert' : 'file-document-outline'}
                tone={status === 'waiting' ? 'warning' : 'neutral'}
                onPress={() => router.push(`/cvs/${cv.id}`)}
              />
            )}
          </FirstFew>
        </Panel>
      )}
      {wasEdited && applications && <OldWordingSent item={item} applications={applications} />}
    </>
  );
});
