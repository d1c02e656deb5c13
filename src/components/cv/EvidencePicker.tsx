import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { evidenceChoices, type ChoiceGroup } from '../../domain/cv/evidenceChoices';
import { evidenceSubtitle, evidenceTitle, KIND_LABELS } from '../../domain/evidence/describe';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Evidence } from '../../types/evidence.types';
import { TickBox } from '../forms/TickBox';
import { IconButton } from '../layout/IconButton';

interface Ticking {
  isTicked: (id: string) => boolean;
  onTick: (ids: string[], ticked: boolean) => void;
}

interface Props extends Ticking {
  evidence: readonly Evidence[];
}

/** A longer list starts folded away. */
const MOST_OPEN_ROWS = 40;

function KindChoices({ kind, choices, isTicked, onTick }: ChoiceGroup & Ticking): ReactElement {
  const [open, setOpen] = useState(choices.length <= MOST_OPEN_ROWS);
  const backgroundColor = usePalette().tones.neutral.tint;
  const { section } = KIND_LABELS[kind];
  const all = choices.map(({ item }) => item.id);
  const ticked = all.filter(isTicked).length;
  const isBrief = kind === 'skill' || kind === 'tool';
  return (
    <View role="group" aria-label={section} style={arrange.tight}>
      <View style={[styles.head, { backgroundColor }]}>
        <TickBox
          label={`${section} (${ticked} of ${all.length})`}
          checked={ticked === all.length}
          onChange={(on) => onTick(all, on)}
          style={arrange.fill}
        />
        <IconButton
          icon={open ? 'chevron-up' : 'chevron-down'}
          label={`${open ? 'Fold away' : 'List'} ${section}`}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && (
        <View style={[styles.list, isBrief && styles.columns]}>
          {choices.map(({ item, ids, underJob }) => (
            <TickBox
              key={item.id}
              label={evidenceTitle(item)}
              detail={isBrief ? undefined : evidenceSubtitle(item)}
              checked={isTicked(item.id)}
              onChange={(on) => onTick(ids, on)}
              style={[underJob && styles.underJob, isBrief && styles.column]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function EvidencePicker({ evidence, ...ticking }: Props): ReactElement {
  const groups = useMemo(() => evidenceChoices(evidence), [evidence]);
  return (
    <View style={arrange.stack}>
      {groups.map((group) => (
        <KindChoices key={group.kind} {...group} {...ticking} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    borderRadius: radius.panel,
  },
  list: { paddingLeft: space.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '50%' },
  underJob: { marginLeft: space.xl + space.md },
});
