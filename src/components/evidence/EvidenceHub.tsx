import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  hubSections,
  linkCaptions,
  searchSections,
  type HubSection,
} from '../../domain/evidence/hubSections';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import type { Evidence } from '../../types/evidence.types';
import { EmptyState } from '../layout/EmptyState';
import { CommonGaps } from './CommonGaps';
import { EvidenceSection } from './EvidenceSection';
import { ProfileCard } from './ProfileCard';

interface Props {
  evidence: readonly Evidence[];
  query: string;
}

/** Experience, achievements and education. The shorter lists stand beside them where there is room. */
const MAIN_SECTIONS = 3;

export function EvidenceHub({ evidence, query }: Props): ReactElement {
  const { twoPanes } = useWindowClass();
  const sections = useMemo(() => hubSections(evidence), [evidence]);
  const links = useMemo(() => linkCaptions(evidence), [evidence]);
  const draw = (section: HubSection): ReactElement => (
    <EvidenceSection key={section.kind} section={section} links={links} />
  );

  if (query.trim()) {
    const found = searchSections(sections, query);
    if (found.length > 0) return <View style={styles.column}>{found.map(draw)}</View>;
    return (
      <EmptyState
        icon="text-search"
        title="No evidence matches"
        message="Try fewer words, or check the spelling."
      />
    );
  }

  const gaps = <CommonGaps evidence={evidence} />;
  const column = [styles.column, twoPanes && arrange.fill];
  return (
    <View style={[styles.column, twoPanes && styles.panes]}>
      <View style={column}>
        <ProfileCard />
        {!twoPanes && gaps}
        {sections.slice(0, MAIN_SECTIONS).map(draw)}
      </View>
      <View style={column}>
        {twoPanes && gaps}
        {sections.slice(MAIN_SECTIONS).map(draw)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.lg },
  panes: { flexDirection: 'row' },
});
