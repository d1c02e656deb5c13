import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { getEvidenceTitle } from '../../domain/evidence/describe';
import type { FitRow } from '../../domain/fit/assessFit';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Touchable } from '../controls/Touchable';
import { Muted } from '../display/Muted';
import { AnswerPanel, type AnswerPanelProps } from './AnswerPanel';
import { RequirementLine } from './RequirementLine';

interface Props extends AnswerPanelProps {
  isOpen: boolean;
  onToggle: () => void;
  ref?: Ref<View>;
}

function summarizeEvidence({ answer, support, evidence }: FitRow): string {
  if (answer) return support.map(getEvidenceTitle).join(' · ');
  const titles = evidence.slice(0, 2).map(({ item }) => getEvidenceTitle(item));
  return titles.length > 0 ? `May be related: ${titles.join(' · ')}` : '';
}

export function FitListRow({ isOpen, onToggle, ref, ...panelProps }: Props): ReactElement {
  const { row, aiHint } = panelProps;
  const palette = usePalette();
  const hintNote = aiHint ? 'AI hint' : row.hint && 'More detail may help';
  const summary = summarizeEvidence(row);
  const surface = {
    backgroundColor: palette.elevation.level1,
    borderColor: isOpen ? palette.primary : palette.elevation.level1,
  };
  return (
    <View
      ref={ref}
      role="listitem"
      aria-label={row.requirement}
      tabIndex={-1}
      style={[styles.row, surface]}
    >
      <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.header}>
        <View style={arrange.fill}>
          <RequirementLine
            row={row}
            lineCount={isOpen ? undefined : 2}
            note={isOpen || row.answer ? undefined : hintNote}
          >
            {!isOpen && summary !== '' && (
              <Muted variant="bodySmall" numberOfLines={1}>
                {summary}
              </Muted>
            )}
          </RequirementLine>
        </View>
        <Icon
          source={isOpen ? 'chevron-up' : 'chevron-down'}
          size={20}
          color={palette.onSurfaceVariant}
        />
      </Touchable>
      {isOpen && <AnswerPanel {...panelProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.card, borderWidth: 1 },
  header: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
});
