import { useState, type ReactElement } from 'react';
import { HEADINGS } from '../../../domain/cv/buildSections';
import type { CvSection, SectionKind } from '../../../types/cv.types';
import { Button } from '../../layout/Button';
import { Menu } from '../../layout/Menu';
import { HeadingDialog } from './HeadingDialog';

interface Props {
  sections: readonly CvSection[];
  disabled: boolean;
  onAdd: (kind: SectionKind, heading?: string) => void;
}

/** A CV has at most one of each of these. */
const SINGLE_KINDS = ['summary', 'achievements', 'courses', 'skills', 'tools'] as const;

export function AddSectionButton({ sections, disabled, onAdd }: Props): ReactElement {
  const [naming, setNaming] = useState(false);
  const missing = SINGLE_KINDS.filter((kind) => sections.every((section) => section.kind !== kind));
  return (
    <>
      <Menu
        label="Add section"
        trigger={(open) => (
          <Button mode="outlined" icon="plus" disabled={disabled} onPress={open}>
            Add section
          </Button>
        )}
        items={[
          { label: 'Job', icon: 'briefcase-outline', onPress: () => onAdd('job') },
          { label: 'Education', icon: 'school-outline', onPress: () => onAdd('education') },
          ...missing.map((kind) => ({
            label: HEADINGS[kind],
            icon: 'text-box-outline',
            onPress: () => onAdd(kind),
          })),
          { label: 'Your own heading', icon: 'format-title', onPress: () => setNaming(true) },
        ]}
      />
      {naming && (
        <HeadingDialog
          title="New section"
          heading=""
          onChosen={(heading) => onAdd('custom', heading)}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
