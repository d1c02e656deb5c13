import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { isWarning } from '../../domain/tailoring/findings';
import { describeWarnings } from '../../domain/tailoring/wording';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette, type Tone } from '../../styles/theme';
import type { LineEdit } from '../../types/suggestion.types';

interface Props {
  edit: LineEdit;
  isIncluded: boolean;
  isOutdated: boolean;
}

function Note({ icon, tone, text }: { icon: string; tone: Tone; text: string }): ReactElement {
  const color = usePalette().tones[tone].foreground;
  return (
    <View style={styles.note}>
      <Icon source={icon} size={16} color={color} />
      <Text variant="labelMedium" style={[arrange.fill, { color }]}>
        {text}
      </Text>
    </View>
  );
}

function Citations({ edit: { citations, findings = [] } }: Pick<Props, 'edit'>): ReactNode {
  const { onSurfaceVariant: color, outlineVariant: borderColor } = usePalette();
  if (!citations) return null;
  const fallback = findings.some(isWarning)
    ? 'Nothing in your evidence says this.'
    : 'Rests on your own wording.';
  return (
    <View style={[styles.citations, { borderColor }]}>
      {citations.length === 0 && (
        <Text variant="bodySmall" style={{ color }}>
          {fallback}
        </Text>
      )}
      {citations.map(({ text }, index) => (
        <Text key={index} variant="bodySmall" selectable style={{ color }}>
          {index === 0 && (
            <Text variant="labelMedium" style={[styles.label, { color }]}>
              {'Your evidence: '}
            </Text>
          )}
          {text}
        </Text>
      ))}
    </View>
  );
}

/** What stands under a suggested line: its warnings and its source, or why it is left out. */
export function EditNotes({ edit, isIncluded, isOutdated }: Props): ReactElement {
  if (isOutdated) {
    const text = `Your evidence has changed since this was written${isIncluded ? '' : ', so it is left out'}.`;
    return <Note icon="history" tone={isIncluded ? 'warning' : 'info'} text={text} />;
  }
  if (!isIncluded) {
    const text = edit.originals.length > 0 ? 'Left out. Your original stays.' : 'Left out.';
    return <Note icon="undo-variant" tone="info" text={text} />;
  }
  return (
    <>
      {describeWarnings(edit.findings ?? []).map((text) => (
        <Note key={text} icon="alert-outline" tone="warning" text={text} />
      ))}
      <Citations edit={edit} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.xs },
  citations: { paddingStart: space.sm, borderStartWidth: 2, gap: 2 },
  label: { fontWeight: '700' },
});
