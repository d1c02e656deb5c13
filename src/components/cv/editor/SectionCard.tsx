import { memo, type ReactElement } from 'react';
import { headingLabel } from '@/domain/cv/describeSection';
import type { SectionGroup } from '@/domain/cv/outline';
import { useRowLimit } from '@/hooks/useRowLimit';
import type { SectionEditing } from '@/hooks/lines/useLineEditor';
import { sameJson } from '@/utils/sameJson';
import { Panel } from '../../layout/Panel';
import { EntryEditor } from './EntryEditor';
import { HiddenTag } from './HiddenTag';
import { SectionLines } from './SectionLines';
import { SectionMenu, type Position } from './SectionMenu';

interface Props extends SectionEditing, Position {
  sections: SectionGroup;
  /** The section that was just added, which takes the focus. */
  newKey: string | undefined;
}

/** A heading with all that stands under it. Groups are made afresh, so they compare by content. */
export const SectionCard = memo(function SectionCard({
  sections,
  newKey,
  isFirst,
  isLast,
  ...editing
}: Props): ReactElement {
  const label = headingLabel(sections[0].heading);
  const entryLimit = useRowLimit(sections.length, 1);
  return (
    <Panel
      title={label}
      action={
        <SectionMenu
          label={label}
          scope="heading"
          sections={sections}
          isFirst={isFirst}
          isLast={isLast}
          {...editing}
        />
      }
    >
      {sections.slice(0, entryLimit).map((section, index) => {
        const { key, entry, hidden } = section;
        if (entry) {
          const position = { isFirst: index === 0, isLast: index === sections.length - 1 };
          return (
            <EntryEditor
              key={key}
              section={section}
              entry={entry}
              isNew={key === newKey}
              {...position}
              {...editing}
            />
          );
        }
        return hidden ? (
          <HiddenTag key={key} />
        ) : (
          <SectionLines key={key} section={section} autoFocus={key === newKey} />
        );
      })}
    </Panel>
  );
}, sameJson);
