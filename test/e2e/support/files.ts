import type { Page } from '@playwright/test';
import { button } from './locators';

interface TestFile {
  name: string;
  content: string | Uint8Array;
}

/** Presses "Choose a file" on an import screen and selects `files` in the picker. */
export async function chooseFiles(page: Page, ...files: TestFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const payloads = files.map(({ name, content }) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await (await fileChooser).setFiles(payloads);
}
