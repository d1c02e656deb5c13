import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  buildHubSections,
  buildLinkCaptions,
  searchSections,
  type HubSection,
} from '../../domain/evidence/hubSections';
import { useCommonGaps } from '../../hooks/fit/useCommonGaps';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import type { Evidence } from '../../types/evidence.types';
import { EmptyState } from '../display/EmptyState';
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
  const sections = useMemo(() => buildHubSections(evidence), [evidence]);
  const captions = useMemo(() => buildLinkCaptions(evidence), [evidence]);
  const gaps = useCommonGaps(evidence);
  const isSearching = query.trim() !== '';
  const renderSection = (section: HubSection): ReactElement => (
    <EvidenceSection
      key={section.kind}
      section={section}
      captions={captions}
      isSearchResult={isSearching}
    />
  );

  if (isSearching) {
    const results = searchSections(sections, query);
    if (results.length > 0) return <View style={styles.column}>{results.map(renderSection)}</View>;
    return (
      <EmptyState
        icon="text-search"
        title="No evidence matches"
        message="Try fewer words, or check the spelling."
      />
    );
  }

  const gapsPanel = gaps && (gaps.length > 0 || evidence.length > 0) && (
    <CommonGaps gaps={gaps} evidence={evidence} />
  );
  const columnStyle = [styles.column, twoPanes && arrange.fill];
  return (
    <View style={[styles.column, twoPanes && styles.panes]}>
      <View style={columnStyle}>
        <ProfileCard />
        {!twoPanes && gapsPanel}
        {sections.slice(0, MAIN_SECTIONS).map(renderSection)}
      </View>
      <View style={columnStyle}>
        {twoPanes && gapsPanel}
        {sections.slice(MAIN_SECTIONS).map(renderSection)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.lg },
  panes: { flexDirection: 'row' },
});
