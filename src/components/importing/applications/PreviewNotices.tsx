import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getDefaultableFields, isIncomplete } from '../../../domain/importing/tracker/previewRows';
import {
  describeUnknownStatuses,
  NO_ROLE_COLUMNS,
} from '../../../domain/importing/tracker/questions';
import { namesRoles } from '../../../domain/importing/tracker/tracker';
import type { TrackerPreviewState } from '../../../hooks/importing/useTrackerPreview';
import { countOf } from '../../../utils/text';
import { Button } from '../../layout/Button';
import { Notice } from '../../layout/Notice';
import { ProblemList } from '../ProblemList';
import { DateQuestions } from './DateQuestions';

interface Props {
  preview: TrackerPreviewState;
  onEditDefaults: () => void;
}

function DefaultsNotice({ preview, onEditDefaults }: Props): ReactElement | null {
  const incompleteCount = preview.rows.filter(isIncomplete).length;
  const hasDefaults = Object.values(preview.draft.defaults).some(Boolean);
  if (incompleteCount === 0 && !hasDefaults) return null;

  const action = getDefaultableFields(preview.rows, preview.draft.defaults).length > 0 && (
    <Button onPress={onEditDefaults} disabled={preview.isSaving}>
      {incompleteCount > 0 ? 'Fill in all' : 'Change'}
    </Button>
  );
  return incompleteCount > 0 ? (
    <Notice tone="warning" action={action}>
      {`${countOf(incompleteCount, 'row needs', 'rows need')} a job title, an employer or a date.`}
    </Notice>
  ) : (
    <Notice tone="success" action={action}>
      The missing details are filled in.
    </Notice>
  );
}

/** The questions and warnings above the preview's rows. */
export function PreviewNotices({ preview, onEditDefaults }: Props): ReactElement {
  const unknownStatuses = describeUnknownStatuses(preview.reading);

  if (!namesRoles(preview.draft)) {
    return (
      <Notice
        tone="warning"
        action={
          <Button onPress={() => router.setParams({ view: 'columns' })}>Match columns</Button>
        }
      >
        {NO_ROLE_COLUMNS}
      </Notice>
    );
  }
  return (
    <>
      {preview.isRestored && (
        <Notice
          tone="info"
          action={
            <Button onPress={preview.resetDraft} disabled={preview.isSaving}>
              Discard
            </Button>
          }
        >
          Your earlier corrections are back.
        </Notice>
      )}
      <DateQuestions preview={preview} />
      {unknownStatuses !== undefined && (
        <Notice
          tone="warning"
          action={
            <Button onPress={() => router.setParams({ view: 'statuses' })}>Match statuses</Button>
          }
        >
          {unknownStatuses}
        </Notice>
      )}
      <DefaultsNotice preview={preview} onEditDefaults={onEditDefaults} />
      <ProblemList problems={preview.reading.problems} />
    </>
  );
}
