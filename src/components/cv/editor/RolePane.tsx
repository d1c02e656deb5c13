import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { createVisibilityCheck } from '@/domain/cv/unusedEvidence';
import type { FitRow } from '@/domain/fit/assessFit';
import type { DocumentEditing } from '@/hooks/lines/useLineEditor';
import type { Application } from '@/types/application.types';
import type { CvSection } from '@/types/cv.types';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../display/EmptyState';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { PaneScroller } from '../../scrolling/PaneScroller';
import { RequirementRow } from './RequirementRow';

interface Props {
  application: Application;
  sections: CvSection[];
  rows: readonly FitRow[];
  editing: DocumentEditing;
}

/** The role's requirements, each with the evidence that answers it, ticked where the CV has it. */
export const RolePane = memo(function RolePane({
  application,
  sections,
  rows,
  editing,
}: Props): ReactElement {
  const { id, title, employer } = application;
  const { editSections, language, readOnly } = editing;

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="playlist-plus"
        title="No requirements yet"
        message="Add them to the application, and each line shows which of them it answers."
      >
        <Button mode="contained" onPress={() => router.push(`/applications/${id}/edit`)}>
          Add requirements
        </Button>
      </EmptyState>
    );
  }

  const isVisible = createVisibilityCheck(sections);
  return (
    <PaneScroller>
      <Panel
        title={`${title} at ${employer}`}
        action={
          <Button compact onPress={() => router.push(`/applications/${id}/fit`)}>
            Assess fit
          </Button>
        }
      >
        <Muted>Tick the evidence that this CV should show. This is not a hiring prediction.</Muted>
        {rows
          .filter(({ answer }) => answer !== 'notApplicable')
          .map((row, index) => (
            <RequirementRow
              key={index}
              row={row}
              visibleIds={row.support.filter(isVisible).map((item) => item.id)}
              editSections={editSections}
              language={language}
              readOnly={readOnly}
            />
          ))}
      </Panel>
    </PaneScroller>
  );
});
