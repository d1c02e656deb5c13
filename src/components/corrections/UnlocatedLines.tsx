import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SectionUse } from '../../domain/corrections/evidenceUses';
import { locateSource } from '../../domain/corrections/resolveCorrections';
import { getPrintedLines } from '../../domain/lines/lineText';
import type { DocumentEditing } from '../../hooks/lines/useLineEditor';
import { Row } from '../controls/Row';
import { Muted } from '../display/Muted';

interface Props {
  correction: SectionUse;
  editing: DocumentEditing;
}

/** Choosing a line links it to the evidence, which turns this into a correction of that line. */
export function UnlocatedLines({ correction, editing }: Props): ReactElement {
  return (
    <View>
      <Muted variant="labelMedium">Choose the line to correct</Muted>
      {getPrintedLines(correction.section.lines).map(({ id, text }) => (
        <Row
          key={id}
          title={text}
          disabled={editing.readOnly}
          onPress={() => editing.editSections((sections) => locateSource(sections, correction, id))}
        />
      ))}
    </View>
  );
}
