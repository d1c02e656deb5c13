import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useJsonResumeExport } from '../../hooks/importing/useJsonResumeExport';
import { useEvidence } from '../../hooks/evidence/useEvidence';
import { SearchField } from '../forms/SearchField';
import { Button } from '../controls/Button';
import { Loaded } from '../display/Loaded';
import { Menu } from '../overlays/Menu';
import { Notice } from '../display/Notice';
import { Screen } from '../layout/Screen';
import { NoCvButton } from '../onboarding/NoCvButton';
import { EvidenceHub } from './EvidenceHub';

const openImport = (): void => router.push('/import/evidence');

export function EvidenceScreen(): ReactElement {
  const loaded = useEvidence();
  const [query, setQuery] = useState('');
  const jsonResumeExport = useJsonResumeExport();
  const isEmpty = loaded.value?.length === 0;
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
        <Notice
          tone="primary"
          icon="file-import-outline"
          title="Start from your CV"
          action={
            <>
              <NoCvButton />
              <Button mode="contained" onPress={openImport}>
                Import
              </Button>
            </>
          }
        >
          Bring in a CV, a LinkedIn export or a JSON Resume, or add each item below.
        </Notice>
      )}
      <Loaded from={loaded}>
        {(evidence) => <EvidenceHub evidence={evidence} query={isEmpty ? '' : query} />}
      </Loaded>
    </Screen>
  );
}
