import type { LabelledCv } from './corpus';

/** Returns `cv` as pasted text: no styles, and often no tabs or empty lines. */
function removeStyles(cv: LabelledCv, random: () => number): LabelledCv {
  const [keepsTabs, keepsSpace] = [random() < 0.4, random() < 0.4];
  const lines = cv.lines.map(({ text, bullet, wholeLine, spaceAbove = 0 }) => ({
    text: keepsTabs ? text : text.replaceAll('\t', ' '),
    bullet,
    wholeLine,
    spaceAbove: Number(keepsSpace && spaceAbove >= 1),
  }));
  return { ...cv, lines };
}

/** Returns `cv` with its variants for training. */
export function listVariants(cv: LabelledCv, random: () => number): LabelledCv[] {
  const isStyled = cv.lines.some(({ look }) => look !== undefined);
  return isStyled && random() < 0.6 ? [cv, removeStyles(cv, random)] : [cv];
}
