import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { getDefaultLineKind } from '@/domain/cv/buildSections';
import { getSectionLabel } from '@/domain/cv/describeSection';
import { getValidationError } from '@/domain/cv/limits';
import { appendEmptyLine } from '@/domain/lines/typing';
import { space, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { cvSectionSchema, type CvSection, type SectionKind } from '@/types/cv.types';
import { Touchable } from '../../controls/Touchable';
import { LineList } from '../../lines/LineList';
import { useCvLines } from './cvLinesContext';
import { UnusedLines } from './UnusedLines';

interface Props {
  section: CvSection;
  autoFocus?: boolean;
}

const PLACEHOLDERS: Record<SectionKind, string> = {
  summary: 'Two or three sentences on what you do best',
  job: 'What you achieved',
  volunteering: 'What you did',
  projects: 'What you made, and what came of it',
  achievements: 'An award or an achievement',
  education: 'Grade, subjects or prizes',
  courses: 'A course or a certificate',
  skills: 'A skill',
  tools: 'A tool',
  languages: 'A language and your level',
  custom: 'Start a line with - for a bullet',
};

export const SectionLines = memo(function SectionLines({
  section,
  autoFocus,
}: Props): ReactElement {
  const { editor, flags, getRequirements } = useCvLines();
  const palette = usePalette();
  const color = editor.readOnly ? palette.onSurfaceDisabled : palette.primary;
  const label = getSectionLabel(section);
  const lineKind = getDefaultLineKind(section.kind);
  return (
    <LineList
      editor={editor}
      section={section}
      label={`${label} text`}
      placeholder={PLACEHOLDERS[section.kind]}
      autoFocus={autoFocus}
      error={getValidationError(cvSectionSchema.entries.lines, section.lines)}
      flags={flags}
      getRequirements={section.kind === 'summary' ? undefined : getRequirements}
    >
      <UnusedLines section={section} />
      {lineKind && section.lines.length > 0 && (
        <Touchable
          aria-label={`Add a line to ${label}`}
          disabled={editor.readOnly}
          onPress={() => editor.editLines(section.key, (lines) => appendEmptyLine(lines, lineKind))}
          style={styles.addButton}
        >
          <View style={styles.addIcon}>
            <Icon source="plus" size={22} color={color} />
          </View>
          <Text variant="labelLarge" style={{ color }}>
            Add a line
          </Text>
        </Touchable>
      )}
    </LineList>
  );
});

const styles = StyleSheet.create({
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingRight: space.sm,
  },
  addIcon: { width: TOUCH_TARGET, alignItems: 'center' },
});
