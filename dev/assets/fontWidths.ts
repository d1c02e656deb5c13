// `npm run font-widths`: rewrites the table that lines are broken by, after a font has changed.
import { writeFileSync } from 'node:fs';
import { FONT_NAMES, measureFont } from './fontFiles';

const table = Object.fromEntries(FONT_NAMES.map((name) => [name, measureFont(name)]));
writeFileSync('src/domain/documents/fontWidths.json', `${JSON.stringify(table, null, 2)}\n`);
