import { openSync } from 'fontkit';
import { expect, it } from 'vitest';
import { FONT_NAMES } from '~/dev/assets/fontFiles';

// The builds contain the font files without OFL.txt, so each file must carry its own notices.
it.each(FONT_NAMES)('%s contains its copyright and licence notices', (fontName) => {
  const font = openSync(`assets/fonts/${fontName}.ttf`);

  expect(font.copyright).toMatch(/Adobe|The Inter Project Authors/);
  expect(font.getName('license', 'en')).toContain('SIL Open Font License, Version 1.1');
});
