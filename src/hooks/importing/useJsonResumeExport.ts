import { formatFileName } from '../../domain/documents/fileName';
import { writeJsonResume } from '../../domain/importing/career/jsonResume/writeJsonResume';
import { exportFile } from '../../services/files/exportFile';
import { today } from '../../utils/days';
import { chooseDestination } from '../chooseDestination';
import { notify } from '../feedback';
import { useOffline } from '../useOffline';
import { useStoredCareer } from './useStoredCareer';

/** Menu item props that share or download the profile and all evidence as a JSON Resume file. */
export function useJsonResumeExport(): { onPress: () => void; disabled: boolean } {
  const offline = useOffline();
  const { profile, evidence = [] } = useStoredCareer().value ?? {};

  const exportResume = async (): Promise<void> => {
    const destination = await chooseDestination();
    if (!destination) return;
    try {
      await exportFile(
        {
          name: formatFileName(profile?.name ?? '', today(), 'resume.json', 'Evidence'),
          mimeType: 'application/json',
          content: writeJsonResume(profile, evidence),
        },
        destination,
      );
    } catch {
      notify('The file could not be made. Please try again.');
    }
  };

  return {
    disabled: offline || (!profile && evidence.length === 0),
    onPress: () => void exportResume(),
  };
}
