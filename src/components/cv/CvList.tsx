import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { listCvs, searchCvs } from '../../domain/cv/listing';
import { useCareer } from '../../hooks/cv/useCareer';
import { useCvActions } from '../../hooks/cv/useCvActions';
import { FAB_CLEARANCE, space } from '../../styles/metrics';
import type { Application } from '../../types/application.types';
import type { Cv } from '../../types/cv.types';
import { SearchField } from '../forms/SearchField';
import { EmptyState } from '../layout/EmptyState';
import { Heading } from '../layout/Heading';
import { CvCard } from './CvCard';

interface Props {
  cvs: Cv[];
  applications: Application[];
}

const KIND_TITLES = { base: 'Base CVs', tailored: 'Tailored CVs' };

/** Fewer than this can be taken in at a glance. */
const SEARCH_FROM = 7;

export function CvList({ cvs, applications }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const wordings = useCareer().value?.wordings;
  const actions = useCvActions(cvs, applications);
  const listed = useMemo(() => listCvs(cvs, applications), [cvs, applications]);
  const found = searchCvs(listed, query);
  const sections = Object.entries(KIND_TITLES)
    .map(([key, title]) => ({ key, title, data: found.filter(({ cv }) => cv.kind === key) }))
    .filter(({ data }) => data.length > 0);

  return (
    <>
      {(cvs.length >= SEARCH_FROM || query !== '') && (
        <SearchField
          label="Search CVs"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <SectionList
        sections={sections}
        keyExtractor={({ cv }) => cv.id}
        renderSectionHeader={({ section }) => (
          <Heading style={styles.heading}>{section.title}</Heading>
        )}
        renderItem={({ item }) => <CvCard {...item} wordings={wordings} actions={actions} />}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No CV matches"
            message="Try its name, the job title or the employer."
          />
        }
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.sm },
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: FAB_CLEARANCE },
  heading: { paddingVertical: space.md },
});
