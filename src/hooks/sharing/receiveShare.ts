import { ImportError } from '../../domain/importing/files/importError';
import { readIncomingShare } from '../../services/files/readIncomingShare';
import { useShareStore } from '../../store/shareStore';
import { notify } from '../feedback';

const UNREADABLE_MESSAGE = 'What you shared could not be read. Paste its text, or use Import.';

export async function receiveShare(): Promise<void> {
  try {
    const share = await readIncomingShare();
    if (share.text.trim() || share.files.length > 0) useShareStore.setState({ share });
    else notify(UNREADABLE_MESSAGE);
  } catch (error) {
    notify(error instanceof ImportError ? error.message : UNREADABLE_MESSAGE);
  }
}
