import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import {
  describeUsages,
  listDocumentUsages,
  type DocumentUsage,
} from '../../domain/corrections/documentUsages';
import type { ReferenceStatus } from '../../domain/corrections/references';
import { getWording } from '../../domain/cv/wording';
import { useApplications } from '../../hooks/applications/useApplication';
import { useCvSummaries } from '../../hooks/cv/useCvSummaries';
import { useAllFormAnswers } from '../../hooks/formAnswers/useFormAnswers';
import { useEarlierLetters } from '../../hooks/letter/useEarlierLetters';
import type { Evidence } from '../../types/evidence.types';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { Muted } from '../display/Muted';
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

const KIND_ICONS: Record<DocumentUsage['kind'], string> = {
  CV: 'file-document-outline',
  letter: 'email-edit-outline',
  answer: 'text-box-outline',
};

const INITIAL_ROW_COUNT = 5;

/** The documents that use an item, and the employers who read it before it was changed. */
export const EvidenceUsage = memo(function EvidenceUsage({ item }: Props): ReactElement {
  const cvs = useCvSummaries().value ?? [];
  const applications = useApplications().value;
  const formAnswers = useAllFormAnswers();
  const { letters, loadMore } = useEarlierLetters();
  const documents = {
    applications: applications ?? [],
    cvs,
    letters: letters.value ?? [],
    formAnswers: formAnswers.value ?? [],
  };
  const usages = listDocumentUsages(documents, getWording(item));
  const hasUnreadTexts = [letters, formAnswers].some(
    ({ state }) => state === 'failed' || state === 'unavailable',
  );
  const wasEdited = item.updatedAt !== item.createdAt;

  return (
    <>
      {usages.length > 0 && (
        <Panel title={describeUsages(usages)}>
          <FirstFew items={usages} count={INITIAL_ROW_COUNT}>
            {({ kind, title, route, status }) => (
              <Row
                key={route}
                title={title}
                subtitle={STATUS_LABELS[status]}
                icon={status === 'waiting' ? 'sync-alert' : KIND_ICONS[kind]}
                tone={status === 'waiting' ? 'warning' : 'neutral'}
                onPress={() => router.push(route)}
              />
            )}
          </FirstFew>
        </Panel>
      )}
      {loadMore && <Button onPress={loadMore}>Look for it in older letters</Button>}
      {hasUnreadTexts && (
        <Muted>Your letters and answers could not be checked for this item.</Muted>
      )}
      {wasEdited && applications && <OldWordingSent item={item} applications={applications} />}
    </>
  );
});
