import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { relevantBulletsFirst, type ChecklistRow } from '../../../domain/cv/handTailoring';
import type { SectionEditing } from '../../../hooks/cv/useCvEditor';
import { notify } from '../../../hooks/feedback';
import type { Application } from '../../../types/application.types';
import type { CvSection } from '../../../types/cv.types';
import { countOf } from '../../../utils/text';
import { Button } from '../../layout/Button';
import { EmptyState } from '../../layout/EmptyState';
import { Muted } from '../../layout/Muted';
import { Panel } from '../../layout/Panel';
import { PaneScroller } from './PaneScroller';
import { RequirementTick } from './RequirementTick';

interface Props extends SectionEditing {
  application: Application;
  sections: CvSection[];
  rows: ChecklistRow[];
}

/** Tailoring by hand: the role's requirements, ticked off as the CV's text covers them. */
export const RolePane = memo(function RolePane({
  application,
  sections,
  rows,
  ...editing
}: Props): ReactElement {
  const { id, title, employer, requirements } = application;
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
    const moved = relevantBulletsFirst(sections, requirements).filter(
      (section) => !sections.includes(section),
    );
    editing.editSections((all) => relevantBulletsFirst(all, requirements));
    notify(
      moved.length > 0
        ? `Reordered the bullets in ${countOf(moved.length, 'section')}.`
        : 'The most relevant bullets already come first.',
    );
  };

  return (
    <PaneScroller>
      <Panel title={`${title} at ${employer}`}>
        <Muted>
          A tick means that this CV has the requirement’s words. It is not a hiring prediction.
        </Muted>
        <Button
          mode="contained-tonal"
          icon="sort-descending"
          disabled={editing.readOnly}
          onPress={sortBullets}
        >
          Relevant bullets first
        </Button>
        {rows.map((row, index) => (
          <RequirementTick key={index} {...row} {...editing} />
        ))}
      </Panel>
    </PaneScroller>
  );
});
