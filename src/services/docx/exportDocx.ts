import type { Layout } from '../../types/layout.types';
import { exportFile } from '../files/exportFile';
import type { FileDestination } from '../files/exportFile.types';

const DOCX = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

export async function exportDocx(
  layout: Layout,
  name: string,
  destination: FileDestination,
): Promise<boolean> {
  const { writeDocx } = await import('./writeDocx');
  return exportFile({ name, mimeType: DOCX, content: await writeDocx(layout) }, destination);
}
