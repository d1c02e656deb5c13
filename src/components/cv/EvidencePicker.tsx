import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  listEvidenceChoices,
  type Choice,
  type ChoiceGroup,
} from '../../domain/cv/evidenceChoices';
import { getEvidenceSubtitle, getEvidenceTitle, KIND_LABELS } from '../../domain/evidence/describe';
import { isNamedKind } from '../../domain/evidence/evidenceForm';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Evidence } from '../../types/evidence.types';
import { TickBox } from '../forms/TickBox';
import { IconButton } from '../controls/IconButton';

interface SelectionProps {
  isSelected: (id: string) => boolean;
  /** Keep this reference stable, or every row re-renders on each change. */
  onSelect: (ids: string[], isSelected: boolean) => void;
}

interface Props extends SelectionProps {
  evidence: readonly Evidence[];
  /** Supplies the job of an achievement that is listed without it. Defaults to `evidence`. */
  allEvidence?: readonly Evidence[];
}

interface GroupProps extends ChoiceGroup, SelectionProps {
  getDetail: (item: Evidence) => string;
}

interface RowProps extends Pick<SelectionProps, 'onSelect'> {
  choice: Choice;
  detail: string | undefined;
  checked: boolean;
  style: StyleProp<ViewStyle>;
}

/** A longer list starts collapsed. */
const MAX_EXPANDED_ROW_COUNT = 60;

const ChoiceRow = memo(function ChoiceRow({
  choice,
  style,
  onSelect,
  ...checkboxProps
}: RowProps): ReactElement {
  return (
    <TickBox
      {...checkboxProps}
      label={getEvidenceTitle(choice.item)}
      onChange={(checked) => onSelect(choice.ids, checked)}
      style={[choice.underJob && styles.underJob, style]}
    />
  );
});

function KindChoices({ kind, choices, isSelected, onSelect, getDetail }: GroupProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(choices.length <= MAX_EXPANDED_ROW_COUNT);
  const backgroundColor = usePalette().tones.neutral.tint;
  const { section } = KIND_LABELS[kind];
  const allIds = choices.map(({ item }) => item.id);
  const selectedCount = allIds.filter(isSelected).length;
  const isPartlySelected = selectedCount > 0 && selectedCount < allIds.length;
  const hasTwoColumns = isNamedKind(kind);
  return (
    <View role="group" aria-label={section} style={arrange.tight}>
      <View style={[styles.header, { backgroundColor }]}>
        <TickBox
          label={`${section} (${selectedCount}/${allIds.length})`}
          checked={isPartlySelected ? 'mixed' : selectedCount > 0}
          onChange={(checked) => onSelect(allIds, checked)}
          style={arrange.fill}
        />
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${section}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <View style={[styles.list, hasTwoColumns && styles.columns]}>
          {choices.map((choice) => (
            <ChoiceRow
              key={choice.item.id}
              choice={choice}
              detail={hasTwoColumns ? undefined : getDetail(choice.item)}
              checked={isSelected(choice.item.id)}
              style={hasTwoColumns && styles.column}
              onSelect={onSelect}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function EvidencePicker({
  evidence,
  allEvidence = evidence,
  ...selectionProps
}: Props): ReactElement {
  const groups = useMemo(() => listEvidenceChoices(evidence), [evidence]);

  const getDetail = (item: Evidence): string => {
    const job =
      item.kind === 'achievement'
        ? allEvidence.find(({ id }) => id === item.experienceId)
        : undefined;
    const isListedWithoutJob = job?.kind === 'experience' && !evidence.includes(job);
    return isListedWithoutJob ? job.employer : getEvidenceSubtitle(item);
  };

  return (
    <View style={arrange.stack}>
      {groups.map((group) => (
        <KindChoices key={group.kind} {...group} getDetail={getDetail} {...selectionProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    borderRadius: radius.panel,
  },
  list: { paddingLeft: space.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexBasis: '50%', minWidth: 150 },
  underJob: { marginLeft: space.xl },
});
