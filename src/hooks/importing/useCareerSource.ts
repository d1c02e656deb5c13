import { useState } from 'react';
import { findBackup } from '../../domain/backup/findBackup';
import type { BackupReading } from '../../domain/backup/readBackup';
import type { Career } from '../../domain/importing/career/career';
import {
  createCareerPreview,
  type CareerImportDraft,
  type StoredCareer,
} from '../../domain/importing/career/preview/careerPreview';
import { useIncomingShare } from '../sharing/useIncomingShare';
import { readImportDraft } from '../../sync/careerImportDraft';
import { useCvReaderPrefetch } from './useCvReaderPrefetch';
import { useImportSource, type ImportSource } from './useImportSource';

/** At most one property is set. */
interface ParseResult {
  draft?: CareerImportDraft;
  /** The file was the app's own JSON download. */
  backup?: BackupReading;
}

export interface CareerSource extends ParseResult {
  files: ImportSource<ParseResult>;
  parsePastedText: (text: string) => void;
  pasteError?: string;
  /** `draft` comes from an earlier visit. */
  isRestored: boolean;
  resetSource: () => void;
}

const PASTED_SOURCE_NAME = 'Pasted text';

/** Parses picked files or pasted text into a preview, or restores the draft of an earlier visit. */
export function useCareerSource(stored: StoredCareer): CareerSource {
  const [restoredDraft, setRestoredDraft] = useState(() => readImportDraft(stored.evidence));
  useCvReaderPrefetch();

  const createResult = (sourceName: string, career: Career): ParseResult => ({
    draft: { sourceName, preview: createCareerPreview(career, stored), isEdited: false },
  });

  const source = useImportSource<ParseResult>(async (files, readers) => {
    const backup = findBackup(readers.decodeJsonFiles(files));
    if (backup) return { backup };
    const fileNames = files.map(({ name }) => name).join(', ');
    return createResult(fileNames, await readers.readCareerFiles(files));
  });
  const isPasted = source.name === PASTED_SOURCE_NAME;

  useIncomingShare('/import/evidence', {
    hasUnsavedWork: () => Boolean(restoredDraft ?? source.found),
    onShare: ({ files }) => {
      setRestoredDraft(undefined);
      source.parseFiles(Promise.resolve(files));
    },
  });

  return {
    draft: restoredDraft ?? source.found?.draft,
    backup: source.found?.backup,
    isRestored: restoredDraft !== undefined,
    files: isPasted ? { ...source, error: undefined } : source,
    pasteError: isPasted ? source.error : undefined,
    parsePastedText: (text) =>
      source.parseInput(PASTED_SOURCE_NAME, (readers) =>
        createResult(PASTED_SOURCE_NAME, readers.readPastedCareer(text)),
      ),
    resetSource: () => {
      setRestoredDraft(undefined);
      source.reset();
    },
  };
}
