import { router } from 'expo-router';
import { getVersionContent } from '../../domain/cv/versions';
import { updateRecord } from '../../domain/records/changes';
import { collections } from '../../domain/records/collections';
import { getVersionChanges } from '../../sync/cvVersions';
import type { Cv } from '../../types/cv.types';
import type { CvVersion } from '../../types/cvVersion.types';
import { useSave } from '../useSave';

interface VersionRestorer {
  restoreVersion: () => void;
  isBlocked: boolean;
}

export function useRestoreVersion(cv: Cv, version: CvVersion): VersionRestorer {
  const { save, blocked } = useSave();
  const restoreVersion = (): void => {
    const changes = [
      ...getVersionChanges(cv, 'restore'),
      updateRecord(collections.cvs, cv, getVersionContent(version)),
    ];
    void save(changes, {
      undoMessage: 'Version restored.',
      onSaved: () => router.dismissTo(`/cvs/${cv.id}`),
    });
  };
  return { restoreVersion, isBlocked: blocked };
}
