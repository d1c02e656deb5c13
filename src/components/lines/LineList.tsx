import {
  Fragment,
  useId,
  useLayoutEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { LineFlags } from '../../hooks/lines/useCorrections';
import type { LineEditor } from '../../hooks/lines/useLineEditor';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { CvSection } from '../../types/cv.types';
import type { Line } from '../../types/line.types';
import { getEditableLines } from '../../domain/lines/applyTyping';
import { Muted } from '../display/Muted';
import { FieldNote } from '../forms/FieldNote';
import { LineRow } from './LineRow';

interface Props {
  editor: LineEditor;
  section: CvSection;
  /** Names the first line. Later ones add their number. */
  label: string;
  isProse?: boolean;
  /** Shown in the line `placeholderIndex` while it is empty. */
  placeholder?: string;
  placeholderIndex?: number;
  autoFocus?: boolean;
  error?: string;
  hint?: string;
  flags?: LineFlags;
  getRequirements?: (line: Line) => string[];
  /** More rows, after the lines. */
  children?: ReactNode;
}

/** A text field that holds one input for each line, so that every line keeps its identity. */
export function LineList({
  editor,
  section,
  label,
  isProse = false,
  placeholder,
  placeholderIndex = 0,
  autoFocus,
  error,
  hint,
  flags,
  getRequirements,
  children,
}: Props): ReactElement {
  const { key, kind, entrySource } = section;
  const lineSection = useMemo(() => ({ key, kind, entrySource }), [key, kind, entrySource]);
  const lines = getEditableLines(section);
  const noteId = useId();
  const palette = usePalette();
  const isFocused = useStore(
    editor.focus.store,
    (state) => state.isFocused && state.activeLine?.sectionKey === key,
  );
  const outlineColor = isFocused ? palette.primary : palette.outline;

  useLayoutEffect(() => editor.focus.applyPendingCaret());

  return (
    <View>
      <View
        style={[
          styles.field,
          isProse && styles.proseField,
          {
            borderColor: error ? palette.error : outlineColor,
            backgroundColor: palette.background,
          },
        ]}
      >
        {lines.map((line, index) => (
          <Fragment key={line.id}>
            {line.kind === 'name' && line.group !== lines[index - 1]?.group && (
              <Muted variant="labelMedium" style={styles.group}>
                {line.group ?? 'No group'}
              </Muted>
            )}
            <LineRow
              editor={editor}
              section={lineSection}
              line={line}
              label={index === 0 ? label : `${label}, line ${index + 1}`}
              isProse={isProse}
              placeholder={line.prompt ?? (index === placeholderIndex ? placeholder : undefined)}
              autoFocus={autoFocus && index === 0}
              requirements={getRequirements?.(line).join(' · ')}
              errorId={error && noteId}
              onReview={flags?.lineIds.has(line.id) ? flags.onReview : undefined}
            />
          </Fragment>
        ))}
        {children}
      </View>
      <FieldNote id={noteId} error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 1, borderRadius: radius.panel, overflow: 'hidden' },
  proseField: { paddingVertical: space.md },
  group: { paddingHorizontal: space.md, paddingTop: space.md },
});
