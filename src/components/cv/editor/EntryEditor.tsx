import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { entryDetails, sectionLabel } from '../../../domain/cv/describeSection';
import { updateSections } from '../../../domain/cv/outline';
import type { SectionEditing } from '../../../hooks/cv/useCvEditor';
import { arrange } from '../../../styles/arrange';
import { space } from '../../../styles/metrics';
import { usePalette } from '../../../styles/theme';
import type { CvEntry, CvSection } from '../../../types/cv.types';
import { Heading } from '../../layout/Heading';
import { IconButton } from '../../layout/IconButton';
import { Muted } from '../../layout/Muted';
import { BodyField } from './BodyField';
import { EntryFields } from './EntryFields';
import { HiddenTag } from './HiddenTag';
import { SectionMenu, type Position } from './SectionMenu';

interface Props extends SectionEditing, Position {
  section: CvSection;
  entry: CvEntry;
  isNew: boolean;
}

/** One job or degree: its facts, which unfold to be edited, over its text. */
export const EntryEditor = memo(function EntryEditor({
  section,
  entry,
  isNew,
  isFirst,
  isLast,
  ...editing
}: Props): ReactElement {
  const [unfolded, setUnfolded] = useState(isNew);
  const borderColor = usePalette().outlineVariant;
  const isJob = section.kind === 'job';
  const label = sectionLabel(section);

  const change = (facts: Partial<CvEntry>, field?: string): void =>
    editing.editSections(
      (sections) => updateSections(sections, [section.key], { entry: { ...entry, ...facts } }),
      field && `${section.key}.${field}`,
    );

  return (
    <View role="group" aria-label={label} style={[styles.entry, { borderColor }]}>
      <View style={styles.head}>
        <View style={arrange.fill}>
          <Heading level={3}>{entry.title.trim() || label}</Heading>
          <Muted>{entryDetails(entry)}</Muted>
        </View>
        <IconButton
          icon={unfolded ? 'chevron-up' : 'pencil-outline'}
          label={`${unfolded ? 'Close' : 'Edit'} details of ${label}`}
          onPress={() => setUnfolded(!unfolded)}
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
      {unfolded && (
        <EntryFields entry={entry} isJob={isJob} readOnly={editing.readOnly} onChange={change} />
      )}
      {section.hidden ? <HiddenTag /> : <BodyField section={section} {...editing} />}
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { gap: space.sm, paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
});
