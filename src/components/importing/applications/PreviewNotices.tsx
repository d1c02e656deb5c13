import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { confirmColumns } from '@/domain/importing/tracker/previewDraft';
import {
  describeIncompleteRows,
  getDefaultableFields,
} from '@/domain/importing/tracker/previewRows';
import {
  describeGuessedColumns,
  describeUnknownStatuses,
  NO_ROLE_COLUMNS,
} from '@/domain/importing/tracker/questions';
import { namesRoles } from '@/domain/importing/tracker/tracker';
import type { TrackerPreviewState } from '@/hooks/importing/useTrackerPreview';
import { arrange } from '@/styles/arrange';
import { countOf } from '@/utils/text';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../display/EmptyState';
import { Muted } from '../../display/Muted';
import { Notice } from '../../display/Notice';
import { ProblemList } from '../ProblemList';
import { DateQuestions } from './DateQuestions';
import { StatusQuestion } from './StatusQuestion';

interface Props {
  preview: TrackerPreviewState;
  onEditDefaults: () => void;
}

function MatchButton({ pane }: { pane: 'columns' | 'statuses' }): ReactElement {
  return (
    <Button accessibilityLabel={`Match ${pane}`} onPress={() => router.setParams({ view: pane })}>
      Match
    </Button>
  );
}

function ColumnAnswers({ preview }: Pick<Props, 'preview'>): ReactElement {
  return (
    <View style={arrange.actions}>
      <MatchButton pane="columns" />
      <Button
        accessibilityLabel="Yes, the columns are right"
        onPress={() => preview.updateDraft(confirmColumns)}
        disabled={preview.isSaving}
      >
        Yes
      </Button>
    </View>
  );
}

function IncompleteRowsNotice({ preview, onEditDefaults }: Props): ReactNode {
  const warning = describeIncompleteRows(preview.rows);
  const hasDefaultableField = getDefaultableFields(preview.rows, preview.draft.defaults).length > 0;
  if (!warning && !hasDefaultableField) return null;

  const action = hasDefaultableField && (
    <Button onPress={onEditDefaults} disabled={preview.isSaving}>
      {warning ? 'Fill in' : 'Change'}
    </Button>
  );
  return (
    <Notice tone={warning ? 'warning' : 'success'} action={action}>
      {warning ?? 'The missing details are filled in.'}
    </Notice>
  );
}

function RowWarnings({ preview, onEditDefaults }: Props): ReactElement {
  const unknownStatuses = describeUnknownStatuses(preview.reading);
  const importedCount = preview.rows.filter(
    ({ isImported, differences }) => isImported && differences.length === 0,
  ).length;
  const changedCount = preview.rows.filter(({ differences }) => differences.length > 0).length;
  const storedSummary = [
    changedCount > 0 &&
      `${countOf(changedCount, 'row differs', 'rows differ')} from what you have. Tick the changes that you want.`,
    importedCount > 0 &&
      `${countOf(importedCount, 'row is', 'rows are')} already imported, and won’t be added twice.`,
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      {preview.rows.length === 0 && (
        <EmptyState
          icon="text-search"
          title="No applications found"
          message="No row has a job title, an employer or a link. Check the columns, or start again with another file."
        />
      )}
      {storedSummary !== '' && <Notice tone="info">{storedSummary}</Notice>}
      {preview.comparison === 'failed' && (
        <Notice tone="warning">
          Your saved notes, postings and letters couldn’t be read, so changes to them aren’t shown.
        </Notice>
      )}
      {unknownStatuses !== undefined && (
        <Notice tone="warning" action={<MatchButton pane="statuses" />}>
          {unknownStatuses}
        </Notice>
      )}
      <IncompleteRowsNotice preview={preview} onEditDefaults={onEditDefaults} />
      <ProblemList problems={preview.reading.problems} />
    </>
  );
}

/** The questions and warnings above the preview's rows. */
export function PreviewNotices({ preview, onEditDefaults }: Props): ReactElement {
  if (!namesRoles(preview.draft)) {
    return (
      <Notice tone="warning" action={<MatchButton pane="columns" />}>
        {NO_ROLE_COLUMNS}
      </Notice>
    );
  }
  const guessedColumns = describeGuessedColumns(preview.draft.columns);
  const discardButton = (
    <Button onPress={preview.resetDraft} disabled={preview.isSaving}>
      Discard
    </Button>
  );
  return (
    <>
      {preview.isRestored && (
        <Notice tone="info" action={discardButton}>
          Your earlier corrections are back.
        </Notice>
      )}
      {guessedColumns !== undefined && (
        <Notice
          tone="warning"
          title="Are these columns right?"
          action={<ColumnAnswers preview={preview} />}
        >
          {guessedColumns}
        </Notice>
      )}
      <DateQuestions preview={preview} />
      <StatusQuestion preview={preview} />
      {preview.hasOpenQuestion ? (
        <Muted>{`Answer to see the ${countOf(preview.reading.rows.length, 'application')} in this file.`}</Muted>
      ) : (
        <RowWarnings preview={preview} onEditDefaults={onEditDefaults} />
      )}
    </>
  );
}
