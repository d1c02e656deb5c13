import type { ReactElement } from 'react';
import type { StoredCareer } from '@/domain/importing/career/preview/careerPreview';
import { useCareerSource } from '@/hooks/importing/useCareerSource';
import { useStoredCareer } from '@/hooks/importing/useStoredCareer';
import { RecordScreen } from '../../layout/RecordScreen';
import { BackupPreview } from '../backup/BackupPreview';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

function ImportSteps({ stored }: { stored: StoredCareer }): ReactElement {
  const source = useCareerSource(stored);
  if (source.backup) {
    return (
      <BackupPreview
        reading={source.backup}
        name={source.files.name}
        back="/evidence"
        onStartAgain={source.resetSource}
      />
    );
  }
  if (source.draft) {
    return (
      <PreviewStep
        draft={source.draft}
        stored={stored}
        isRestored={source.isRestored}
        onDiscarded={source.resetSource}
      />
    );
  }
  return <SourceStep source={source} />;
}

export function EvidenceImportScreen(): ReactElement {
  const loaded = useStoredCareer();
  return (
    <RecordScreen from={loaded} title="Import evidence" noun="evidence" back="/evidence">
      {(stored) => <ImportSteps stored={stored} />}
    </RecordScreen>
  );
}
