import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isVerbatim, localizeWording } from '../../domain/cv/localization';
import { isUnlinked } from '../../domain/lines/lineEvidence';
import { getMainSources, setSources } from '../../domain/lines/lineSources';
import { setLineText } from '../../domain/lines/textEdits';
import type { DocumentEditing } from '../../hooks/lines/useLineEditor';
import { useSaveAsEvidence } from '../../hooks/lines/useSaveAsEvidence';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { CvSection } from '../../types/cv.types';
import type { Line, LineSource } from '../../types/line.types';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';

interface Props {
  editing: DocumentEditing;
  section: CvSection;
  line: Line;
  onEdit: (change: (line: Line) => Line) => void;
}

export function LineSources({ editing, section, line, onEdit }: Props): ReactElement {
  const { language, readOnly } = editing;
  const { saveAsEvidence, isBlocked } = useSaveAsEvidence(editing);
  const backgroundColor = usePalette().tones.neutral.tint;
  const sources = getMainSources(line);

  const unlinkSource = (source: LineSource): void =>
    onEdit((current) =>
      setSources(current, current.sources?.filter((other) => other !== source) ?? []),
    );
  const restoreWording = ({ text }: LineSource): void =>
    onEdit((current) => ({
      ...setLineText(current, localizeWording(text, language)),
      isSuggested: undefined,
    }));

  return (
    <>
      {isUnlinked(line) && (
        <Notice
          action={
            <Button disabled={isBlocked} onPress={() => void saveAsEvidence(section, line)}>
              Save as evidence
            </Button>
          }
        >
          This is not in your evidence yet. Save it there to use it again.
        </Notice>
      )}
      {sources.map((source, index) => (
        <View key={index} style={[styles.source, { backgroundColor }]}>
          <Muted variant="labelMedium">Rests on this evidence</Muted>
          <Text variant="bodyMedium">{source.text}</Text>
          <View style={arrange.actions}>
            <Button compact disabled={readOnly} onPress={() => unlinkSource(source)}>
              Unlink
            </Button>
            {sources.length === 1 && !isVerbatim(line.text, source.text) && (
              <Button compact disabled={readOnly} onPress={() => restoreWording(source)}>
                Use its wording
              </Button>
            )}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  source: { gap: space.xs, padding: space.md, paddingBottom: space.xs, borderRadius: radius.panel },
});
