import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupCvsByKind, listCvs, searchCvs, type CvListRow } from '../../domain/cv/listing';
import { useCareer } from '../../hooks/cv/useCareer';
import { useCvActions } from '../../hooks/cv/useCvActions';
import { FAB_CLEARANCE, space } from '../../styles/metrics';
import type { Application } from '../../types/application.types';
import type { CvSummary } from '../../types/cv.types';
import { EmptyState } from '../display/EmptyState';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';
import { SearchField } from '../forms/SearchField';
import { VirtualList } from '../scrolling/VirtualList';
import { CvCard } from './CvCard';

interface Props {
  cvs: CvSummary[];
  applications: Application[];
}

const KIND_TITLES = { base: 'Base CVs', tailored: 'Tailored CVs' };
const MIN_CV_COUNT_FOR_SEARCH = 7;
const ESTIMATED_CARD_HEIGHT = 130;

const getRowKey = (row: CvListRow): string => row.key;
const getRowType = (row: CvListRow): string => row.type;

export function CvList({ cvs, applications }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const career = useCareer().value;
  const confirmedCareer = career?.isEvidenceUnconfirmed ? undefined : career;
  const actions = useCvActions(cvs, applications);
  const cards = useMemo(() => listCvs(cvs, applications), [cvs, applications]);
  const rows = useMemo(() => groupCvsByKind(searchCvs(cards, query)), [cards, query]);
  const hasTailoredCv = cvs.some(({ kind }) => kind === 'tailored');

  const renderRow = (row: CvListRow): ReactElement =>
    row.type === 'card' ? (
      <CvCard
        cv={row.cv}
        application={row.application}
        career={confirmedCareer}
        actions={actions}
      />
    ) : (
      <View style={styles.heading}>
        <Heading>{KIND_TITLES[row.kind]}</Heading>
        {!hasTailoredCv && (
          <Muted>To tailor one for a role, open the application and choose Tailor CV.</Muted>
        )}
      </View>
    );

  return (
    <>
      {(cvs.length >= MIN_CV_COUNT_FOR_SEARCH || query !== '') && (
        <SearchField
          label="Search CVs"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      {rows.length > 0 ? (
        <VirtualList
          items={rows}
          getKey={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          estimatedItemHeight={ESTIMATED_CARD_HEIGHT}
          endPadding={FAB_CLEARANCE}
          resetKey={query}
        />
      ) : (
        <EmptyState
          icon="magnify"
          title="No CV matches"
          message="Try its name, the job title or the employer."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.sm },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
