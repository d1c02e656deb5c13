import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSectionLabel } from '@/domain/cv/describeSection';
import type { SectionEditing } from '@/hooks/lines/useLineEditor';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { CvEntry, CvSection } from '@/types/cv.types';
import { formatMonthRange } from '@/utils/months';
import { Heading } from '../../display/Heading';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { Muted } from '../../display/Muted';
import { Notice } from '../../display/Notice';
import { EntryFields } from './EntryFields';
import { HiddenTag } from './HiddenTag';
import { SectionLines } from './SectionLines';
import { SectionMenu, type Position } from './SectionMenu';

interface Props extends SectionEditing, Position {
  section: CvSection;
  entry: CvEntry;
  isNew: boolean;
}

/** One job or degree: a header that expands into its fields, above its body. */
export const EntryEditor = memo(function EntryEditor({
  section,
  entry,
  isNew,
  isFirst,
  isLast,
  ...editing
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isNew);
  const borderColor = usePalette().outlineVariant;
  const label = getSectionLabel(section);
  const organisation = [entry.organisation, entry.location].filter(Boolean).join(', ');
  const dates = formatMonthRange(entry.startDate, entry.endDate, entry.current);

  const editSection = (change: (current: CvSection) => CvSection, undoGroup?: string): void =>
    editing.editSections(
      (sections) => sections.map((other) => (other.key === section.key ? change(other) : other)),
      undoGroup && `${section.key}.${undoGroup}`,
    );

  return (
    <View role="group" aria-label={label} style={[styles.entry, { borderColor }]}>
      <View style={styles.header}>
        <View style={arrange.fill}>
          <Heading level={3}>{entry.title.trim() || label}</Heading>
          {organisation !== '' && <Muted>{organisation}</Muted>}
          {dates !== '' && <Muted variant="labelSmall">{dates}</Muted>}
        </View>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'pencil-outline'}
          label={`${isExpanded ? 'Close' : 'Edit'} details of ${label}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <SectionMenu
          label={label}
          scope="entry"
          sections={[section]}
          isFirst={isFirst}
          isLast={isLast}
          {...editing}
        />
      </View>
      {!isExpanded && section.unreadableDates && (
        <Notice
          tone="warning"
          action={
            <Button compact onPress={() => setIsExpanded(true)}>
              Fix date
            </Button>
          }
        >
          A date that you typed can’t be used, so the CV keeps the one it had.
        </Notice>
      )}
      {isExpanded && (
        <EntryFields
          entry={entry}
          section={section}
          readOnly={editing.readOnly}
          autoFocus={isNew}
          onEdit={editSection}
        />
      )}
      {section.hidden ? <HiddenTag /> : <SectionLines section={section} />}
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { gap: space.sm, paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
});
