import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { appendLine } from '@/domain/cv/placement';
import { createLine } from '@/domain/lines/lineIds';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import type { CvSection } from '@/types/cv.types';
import type { Line } from '@/types/line.types';
import { Button } from '../../controls/Button';
import { Touchable } from '../../controls/Touchable';
import { Muted } from '../../display/Muted';
import { LINE_TEXT_STYLE } from '../../lines/lineMetrics';
import { RequirementCaption } from '../../lines/RequirementCaption';
import { TickIcon } from '../../lines/TickIcon';
import { UnusedLinesContext, useCvLines } from './cvLinesContext';

interface Props {
  section: CvSection;
}

const INITIAL_ROW_COUNT = 5;

/** The evidence that belongs in a section and is not on the CV, most relevant first. */
export function UnusedLines({ section }: Props): ReactElement {
  const { editor, getRequirements } = useCvLines();
  const [isExpanded, setIsExpanded] = useState(false);
  // The context lags behind `section`, which may have just taken one of its lines.
  const lines = (useContext(UnusedLinesContext).get(section.key) ?? [])
    .filter(({ text }) => section.lines.every((line) => line.text !== text))
    .sort((first, second) => getRequirements(second).length - getRequirements(first).length);
  const shownLines = isExpanded ? lines : lines.slice(0, INITIAL_ROW_COUNT);

  const addLine = (line: Line): void =>
    editor.editLines(section.key, (current) => ({
      lines: appendLine(current, createLine({ ...line, hidden: undefined })),
    }));

  return (
    <>
      {shownLines.map((line) => {
        const requirements = getRequirements(line).join(' · ');
        return (
          <Touchable
            key={line.id}
            role="checkbox"
            aria-checked={false}
            aria-label={line.text}
            disabled={editor.readOnly}
            onPress={() => addLine(line)}
            style={styles.row}
          >
            <TickIcon checked={false} disabled={editor.readOnly} />
            <View style={arrange.fill}>
              <Muted variant="bodyLarge" style={LINE_TEXT_STYLE}>
                {line.text}
              </Muted>
              {requirements !== '' && <RequirementCaption requirements={requirements} />}
            </View>
          </Touchable>
        );
      })}
      {shownLines.length < lines.length && (
        <Button onPress={() => setIsExpanded(true)}>
          {`Show ${lines.length - shownLines.length} more from evidence`}
        </Button>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: space.sm },
});
