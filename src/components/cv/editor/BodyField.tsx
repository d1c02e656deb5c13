import {
  memo,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { sectionLabel } from '@/domain/cv/describeSection';
import { problemWith } from '@/domain/cv/limits';
import { useBodyInput } from '@/hooks/cv/useBodyInput';
import type { SectionEditing } from '@/hooks/cv/useCvEditor';
import { radius, space } from '@/styles/metrics';
import { cvSectionSchema, type CvSection, type SectionKind } from '@/types/cv.types';
import { FieldNote } from '../../forms/FieldNote';
import { FocusedBodyContext, type BodyFieldHandle } from './focusedBody';

interface Props extends SectionEditing {
  section: CvSection;
  autoFocus?: boolean;
}

const LINE_HEIGHT = 23;

const PLACEHOLDERS: Record<SectionKind, string> = {
  summary: 'Two or three sentences on what you do best',
  job: 'What you achieved. Start a line with - for a bullet',
  achievements: 'Projects and awards, a line each',
  education: 'Grade, subjects or prizes',
  courses: 'Courses and certificates, a line each',
  skills: 'Skills, with commas between',
  tools: 'Tools, with commas between',
  custom: 'Start a line with - for a bullet',
};

/** Browsers without CSS `field-sizing` show this many rows. On a phone, it would cap the height. */
const FALLBACK_ROW_COUNT = Platform.select({ web: 6 });

/**
 * A section's text, labelled by the heading above it. It avoids Paper's input, which restarts its
 * label animation on every keystroke.
 */
export const BodyField = memo(function BodyField({
  section,
  editSections,
  readOnly,
  autoFocus,
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { inputProps, runCommand } = useBodyInput(section, editSections, isFocused);

  const handleRef = useRef<BodyFieldHandle>(null);
  useImperativeHandle(handleRef, () => ({ runCommand }));
  const registerFocusedBody = useContext(FocusedBodyContext);
  useEffect(
    () => (isFocused ? registerFocusedBody?.(handleRef) : undefined),
    [isFocused, registerFocusedBody],
  );

  const { colors, fonts } = useTheme();
  const noteId = useId();
  const error = problemWith(cvSectionSchema.entries.body, section.body);
  const outlineColor = isFocused ? colors.primary : colors.outline;
  const themedStyle = {
    borderColor: error ? colors.error : outlineColor,
    backgroundColor: colors.background,
    color: colors.onSurface,
    fontFamily: fonts.bodyLarge.fontFamily,
  };

  return (
    <View>
      <TextInput
        {...inputProps}
        multiline
        numberOfLines={FALLBACK_ROW_COUNT}
        // The field grows with its text, so that only the pane scrolls.
        scrollEnabled={false}
        aria-label={`${sectionLabel(section)} text`}
        aria-invalid={Boolean(error)}
        aria-describedby={error && noteId}
        placeholder={PLACEHOLDERS[section.kind]}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        readOnly={readOnly}
        autoFocus={autoFocus}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          section.body === '' && styles.empty,
          themedStyle,
        ]}
      />
      <FieldNote id={noteId} error={error} />
    </View>
  );
});

const styles = StyleSheet.create({
  input: {
    minHeight: 2 * (LINE_HEIGHT + space.md + 1),
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.panel,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
    verticalAlign: 'top',
    ...Platform.select<object>({ web: { fieldSizing: 'content', outlineStyle: 'none' } }),
  },
  empty: { fontStyle: 'italic' },
  // The padding compensates for the wider border, so that the text does not shift.
  focused: { padding: space.md - 1, borderWidth: 2 },
});
