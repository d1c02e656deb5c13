import { useState, type ReactElement } from 'react';
import { getStandardHeading } from '@/domain/cv/localization';
import type { CvSection, SectionKind } from '@/types/cv.types';
import { Menu } from '../../overlays/Menu';
import { HeadingDialog } from './HeadingDialog';
import { ToolbarButton } from './ToolbarButton';

interface Props {
  sections: readonly CvSection[];
  disabled: boolean;
  onAdd: (kind: SectionKind, heading?: string) => void;
}

/** A CV has at most one of each of these. */
const SINGLE_KINDS = [
  'summary',
  'achievements',
  'courses',
  'skills',
  'tools',
  'languages',
] as const;

export function AddSectionMenu({ sections, disabled, onAdd }: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const missingKinds = SINGLE_KINDS.filter((kind) =>
    sections.every((section) => section.kind !== kind),
  );
  return (
    <>
      <Menu
        label="Add section"
        trigger={(open) => (
          <ToolbarButton
            icon="plus"
            label="Section"
            aria-label="Add section"
            disabled={disabled}
            onPress={open}
          />
        )}
        items={[
          { label: 'Job', icon: 'briefcase-outline', onPress: () => onAdd('job') },
          {
            label: 'Volunteering',
            icon: 'briefcase-outline',
            onPress: () => onAdd('volunteering'),
          },
          { label: 'Project', icon: 'briefcase-outline', onPress: () => onAdd('projects') },
          { label: 'Education', icon: 'school-outline', onPress: () => onAdd('education') },
          ...missingKinds.map((kind) => ({
            label: getStandardHeading(kind, 'en-GB'),
            icon: 'text-box-outline',
            onPress: () => onAdd(kind),
          })),
          { label: 'Your own heading', icon: 'format-title', onPress: () => setIsDialogOpen(true) },
        ]}
      />
      {isDialogOpen && (
        <HeadingDialog
          title="New section"
          heading=""
          onChosen={(heading) => onAdd('custom', heading)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
