import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useCvReaderPrefetch } from '../../hooks/importing/useCvReaderPrefetch';
import { useJsonResumeExport } from '../../hooks/importing/useJsonResumeExport';
import { useEvidence } from '../../hooks/evidence/useEvidence';
import { SearchField } from '../forms/SearchField';
import { Loaded } from '../display/Loaded';
import { Menu } from '../overlays/Menu';
import { Screen } from '../layout/Screen';
import { StartWithCvNotice } from '../onboarding/StartWithCvNotice';
import { EvidenceHub } from './EvidenceHub';

const openImport = (): void => router.push('/import/evidence');

export function EvidenceScreen(): ReactElement {
  const loaded = useEvidence();
  const [query, setQuery] = useState('');
  const jsonResumeExport = useJsonResumeExport();
  const isEmpty = loaded.value?.length === 0;
  useCvReaderPrefetch(isEmpty);
  return (
    <Screen
      title="Evidence"
      width="wide"
      actions={
        <Menu
          label="Import and export"
          items={[
            { label: 'Import a CV or profile', icon: 'file-import-outline', onPress: openImport },
            { label: 'Export as JSON Resume', icon: 'file-export-outline', ...jsonResumeExport },
          ]}
        />
      }
      banner={
        !isEmpty && <SearchField label="Search evidence" value={query} onChangeText={setQuery} />
      }
    >
      {isEmpty && (
        <StartWithCvNotice isMainAction>
          Bring in a CV, a LinkedIn export or a JSON Resume, or add each item below.
        </StartWithCvNotice>
      )}
      <Loaded from={loaded}>
        {(evidence) => <EvidenceHub evidence={evidence} query={isEmpty ? '' : query} />}
      </Loaded>
    </Screen>
  );
}
