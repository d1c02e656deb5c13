import type { Layout } from '../../types/layout.types';
import { exportFile } from '../files/exportFile';

const DOCX = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

export async function exportDocx(layout: Layout, name: string): Promise<void> {
  const { writeDocx } = await import('./writeDocx');
  await exportFile({ name, mimeType: DOCX, content: await writeDocx(layout) });
}
