import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { EvidenceForm } from '../../domain/evidence/evidenceForm';
import { readForm } from '../../domain/evidence/readForm';
import { getEvidenceSearch } from '../../domain/fit/evidenceSearch';
import { matchWithEntry } from '../../domain/fit/matchWithEntry';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { CoverageTag } from '../fit/CoverageTag';
import { MatchedText } from '../fit/MatchedText';
import { Heading } from '../display/Heading';
import { Scroller } from '../scrolling/Scroller';
import type { InputsProps } from './inputs.types';

interface Props extends InputsProps {
  requirement: string;
}

const TITLE = 'The role asks for';

/** Shows `requirement` with the coverage and highlights that saving the form would give it. */
export function RequirementInView({
  form: { control },
  evidence,
  requirement,
}: Props): ReactElement {
  const backgroundColor = usePalette().elevation.level1;
  const matchedItems = useMemo(
    () =>
      getEvidenceSearch(evidence)
        .matcher.match(requirement)
        .hits.map(({ passage }) => passage.item),
    [requirement, evidence],
  );
  const entry = useWatch({
    control,
    compute: (values: EvidenceForm) => readForm(values, { others: [], isNew: true }).entry,
  });
  const { coverage, matchedWords } = matchWithEntry(requirement, matchedItems, entry);
  return (
    <View role="group" aria-label={TITLE} style={[styles.panel, { backgroundColor }]}>
      <View aria-live="polite" style={[arrange.wrap, styles.header]}>
        <Heading variant="titleSmall">{TITLE}</Heading>
        <CoverageTag coverage={coverage} />
      </View>
      <Scroller nestedScrollEnabled style={styles.requirement}>
        <MatchedText variant="bodyMedium" text={requirement} words={matchedWords} />
      </Scroller>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    gap: space.xs,
    borderRadius: radius.panel,
  },
  header: { justifyContent: 'space-between', gap: 0 },
  // 3.5 lines: leaves room for the focused input above the keyboard, and shows that the rest scrolls.
  requirement: { maxHeight: 70 },
});
