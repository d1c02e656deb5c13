import { useState, type ReactElement } from 'react';
import {
  moveGroup,
  moveSection,
  moveUnderHeading,
  removeSections,
  updateSections,
  type SectionGroup,
} from '@/domain/cv/outline';
import type { SectionEditing } from '@/hooks/lines/useLineEditor';
import { notify } from '@/hooks/feedback';
import { Menu } from '../../overlays/Menu';
import type { MenuItem } from '../../overlays/MenuPopup';
import { HeadingDialog } from './HeadingDialog';

export interface Position {
  isFirst: boolean;
  isLast: boolean;
}

interface Props extends SectionEditing, Position {
  label: string;
  /** Whether the menu is for all that stands under a heading, or for one job or degree there. */
  scope: 'heading' | 'entry';
  sections: SectionGroup;
}

export function SectionMenu({
  label,
  scope,
  sections,
  isFirst,
  isLast,
  editSections,
  readOnly,
}: Props): ReactElement {
  const [renaming, setRenaming] = useState(false);
  const [{ key, heading, startsNewPage }] = sections;
  const keys = sections.map((section) => section.key);
  const hidden = sections.every((section) => section.hidden);
  const move = scope === 'heading' ? moveGroup : moveSection;
  const renameLabel = scope === 'heading' ? 'Rename' : 'Move to another heading';

  const rename = (chosen: string): void =>
    editSections((all) =>
      scope === 'heading'
        ? updateSections(all, keys, { heading: chosen })
        : moveUnderHeading(all, key, chosen),
    );
  const remove = (): void => {
    editSections((all) => removeSections(all, keys));
    notify('Removed from this CV. Undo brings it back.');
  };

  const items: MenuItem[] = [
    {
      label: 'Move up',
      icon: 'arrow-up',
      disabled: isFirst,
      onPress: () => editSections((all) => move(all, key, -1)),
    },
    {
      label: 'Move down',
      icon: 'arrow-down',
      disabled: isLast,
      onPress: () => editSections((all) => move(all, key, 1)),
    },
    { label: renameLabel, icon: 'format-title', onPress: () => setRenaming(true) },
    {
      label: startsNewPage ? 'Continue on the same page' : 'Start on a new page',
      icon: 'format-page-break',
      onPress: () =>
        editSections((all) =>
          updateSections(all, [key], { startsNewPage: !startsNewPage || undefined }),
        ),
    },
    {
      label: hidden ? 'Show' : 'Hide',
      icon: hidden ? 'eye-outline' : 'eye-off-outline',
      onPress: () =>
        editSections((all) => updateSections(all, keys, { hidden: !hidden || undefined })),
    },
    { label: 'Remove', icon: 'delete-outline', destructive: true, onPress: remove },
  ];

  return (
    <>
      <Menu
        label={`Options for ${label}`}
        items={readOnly ? items.map((item) => ({ ...item, disabled: true })) : items}
      />
      {renaming && (
        <HeadingDialog
          title={renameLabel}
          heading={heading}
          onChosen={rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
