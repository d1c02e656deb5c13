import type { Layout } from '../../types/layout.types';
import { handOverFile } from '../files/handOver';

const DOCX = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

export async function exportDocx(layout: Layout, name: string): Promise<void> {
  const { writeDocx } = await import('./writeDocx');
  await handOverFile({ name, mimeType: DOCX, content: await writeDocx(layout) });
}
