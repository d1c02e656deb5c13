import { describe, expect, it } from 'vitest';
import { layOut } from '@/domain/documents/layOut';
import { createCareerPreview } from '@/domain/importing/career/preview/careerPreview';
import { writeDocx } from '@/services/docx/writeDocx';
import { writePdf } from '@/services/pdf/writePdf';
import { DESIGNS, LANGUAGES } from '@/types/documentSettings.types';
import { readFonts } from '~/dev/assets/fontFiles';
import { parseFiles } from '../importing/career/parsing';
import { createSeniorCv, EXTREME_SETTINGS, SENIOR_CAREER } from './seniorCv';

const WRITERS = { pdf: (layout) => writePdf(layout, readFonts(layout)), docx: writeDocx };
const SETTINGS = [
  ...Object.entries(EXTREME_SETTINGS),
  ...LANGUAGES.map((language) => [language, { language }]),
];

describe.each(DESIGNS)('%s', (design) => {
  describe.each(Object.entries(WRITERS))('as %s', (extension, write) => {
    it.each(SETTINGS)('%s: an import finds the stored career', async (_, settings) => {
      const bytes = await write(layOut(createSeniorCv({ design, ...settings })));

      const career = await parseFiles({ name: `cv.${extension}`, bytes });

      const { name, headline, extraLine } = SENIOR_CAREER.profile;
      expect(career.profile).toMatchObject({ name, headline, extraLine });
      const duplicateIds = createCareerPreview(career, SENIOR_CAREER).items.map(
        (item) => item.duplicateId,
      );
      expect(duplicateIds.sort()).toEqual(SENIOR_CAREER.evidence.map(({ id }) => id).sort());
    });
  });
});
