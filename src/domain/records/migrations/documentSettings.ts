import type { Design, DocumentSettings, Paper } from '@/types/documentSettings.types';

interface Format1Document {
  design: Design;
  paper: Paper;
}

/**
 * Replaces `design` and `paper` in a format 1 CV or snapshot with settings that print the same
 * words on the same pages.
 */
export function migrateDocumentSettings<Document extends Format1Document>({
  design,
  paper,
  ...otherFields
}: Document): Omit<Document, keyof Format1Document> & { settings: DocumentSettings } {
  return {
    ...otherFields,
    settings: {
      design,
      designVersion: 1,
      paper,
      // Format 1 chose the order of a letter's date by the paper.
      language: paper === 'letter' ? 'en-US' : 'en-GB',
      spacing: 0,
      margins: 0,
      hasRunningHeader: false,
      groupsRolesByEmployer: false,
      inlinesShortSections: false,
    },
  };
}
