import { useState, type ReactElement } from 'react';
import { assignStatusCode } from '@/domain/importing/tracker/previewDraft';
import type { TrackerPreviewState } from '@/hooks/importing/useTrackerPreview';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../display/EmptyState';
import { Muted } from '../../display/Muted';
import { PaneScroller } from '../../scrolling/PaneScroller';
import { StatusWordField } from './StatusWordField';

interface Props {
  preview: TrackerPreviewState;
}

/** A free-text status column can have a distinct value in every row. */
const PAGE_SIZE = 40;

export function StatusesPane({ preview }: Props): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const statusWords = [...preview.reading.statusWords].sort(
    (a, b) => Number(a.isRecognised) - Number(b.isRecognised) || b.count - a.count,
  );

  if (statusWords.length === 0) {
    return (
      <EmptyState
        icon="flag-outline"
        title="No status words"
        message="Each row goes by its dates and ticks. If a column does hold the status, say so under Columns."
      />
    );
  }
  return (
    <PaneScroller>
      <Muted>Each status word of your file, and what it becomes. Change any that is wrong.</Muted>
      {statusWords.slice(0, visibleCount).map((word) => (
        <StatusWordField
          key={word.key}
          word={word}
          onChange={(code) =>
            preview.updateDraft((draft) => assignStatusCode(draft, word.key, code))
          }
          disabled={preview.isSaving}
        />
      ))}
      {statusWords.length > visibleCount && (
        <Button onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}>Show more</Button>
      )}
    </PaneScroller>
  );
}
