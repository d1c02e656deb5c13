import { router } from 'expo-router';
import { memo, useCallback, type ReactElement } from 'react';
import { relevantBulletsFirst, type ChecklistRow } from '@/domain/cv/handTailoring';
import { addEvidence } from '@/domain/cv/unusedEvidence';
import { KIND_LABELS } from '@/domain/evidence/describe';
import type { DocumentEditing } from '@/hooks/lines/useLineEditor';
import { notify } from '@/hooks/feedback';
import type { Application } from '@/types/application.types';
import type { CvSection } from '@/types/cv.types';
import type { Evidence } from '@/types/evidence.types';
import { countOf } from '@/utils/text';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../display/EmptyState';
import { IconButton } from '../../controls/IconButton';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { PaneScroller } from '../../scrolling/PaneScroller';
import { RequirementRow } from './RequirementRow';

interface Props extends DocumentEditing {
  application: Application;
  sections: CvSection[];
  rows: ChecklistRow[];
}

/** Tailoring by hand: the role's requirements, each with its coverage by the CV's text. */
export const RolePane = memo(function RolePane({
  application,
  sections,
  rows,
  editSections,
  language,
  readOnly,
}: Props): ReactElement {
  const { id, title, employer, requirements } = application;
  const addItem = useCallback(
    (item: Evidence) => {
      editSections((current) => addEvidence(current, [item], language));
      notify(`${KIND_LABELS[item.kind].one} added to this CV.`);
    },
    [editSections, language],
  );

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="playlist-plus"
        title="No requirements yet"
        message="Add them to the application, and they tick off here as you write."
      >
        <Button mode="contained" onPress={() => router.push(`/applications/${id}/edit`)}>
          Add requirements
        </Button>
      </EmptyState>
    );
  }

  const sortBullets = (): void => {
    const changedSections = relevantBulletsFirst(sections, requirements).filter(
      (section) => !sections.includes(section),
    );
    editSections((current) => relevantBulletsFirst(current, requirements));
    notify(
      changedSections.length > 0
        ? `Reordered the bullets in ${countOf(changedSections.length, 'section')}.`
        : 'The most relevant bullets already come first.',
    );
  };

  return (
    <PaneScroller>
      <Panel
        title={`${title} at ${employer}`}
        action={
          <IconButton
            icon="briefcase-outline"
            label="Open application"
            onPress={() => router.push(`/applications/${id}`)}
          />
        }
      >
        <Muted>
          A tick means that this CV has the requirement’s words. It is not a hiring prediction.
        </Muted>
        <Button
          mode="contained-tonal"
          icon="sort-descending"
          disabled={readOnly}
          onPress={sortBullets}
        >
          Relevant bullets first
        </Button>
        {rows.map((row, index) => (
          <RequirementRow key={index} {...row} readOnly={readOnly} onAdd={addItem} />
        ))}
      </Panel>
    </PaneScroller>
  );
});
