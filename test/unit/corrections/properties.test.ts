// Each item's text has a marker word that edits never alter, so the test knows which lines rest on
// the item without reading their sources.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildUsageIndex, hasWaitingUpdates } from '@/domain/corrections/usageIndex';
import { isNameList } from '@/domain/cv/body';
import { buildSections } from '@/domain/cv/buildSections';
import { localizeSections } from '@/domain/cv/localization';
import { updateSectionLines, updateSections } from '@/domain/cv/outline';
import { moveLineToSection } from '@/domain/cv/placement';
import { addEvidence } from '@/domain/cv/unusedEvidence';
import { applyTyping } from '@/domain/lines/applyTyping';
import { moveLine, setLineHidden, toggleBullet, updateLine } from '@/domain/lines/lineCommands';
import { getBody, getPrintedLines } from '@/domain/lines/lineText';
import { applyBody } from '@/domain/lines/replaceLines';
import { deleteBackward } from '@/domain/lines/typing';
import { acceptAll, createContext, listCorrections } from '../../fixtures/corrections';
import { createAchievement, createItem, createJob, profile } from '../../fixtures/smallCareer';

const MARKERS = ['ALPHA', 'BRAVO', 'CHARLIE', 'DELTA', 'ECHO'];
const EVIDENCE = [
  createJob('new', 'Analyst', 'Northwind', '2021'),
  createJob('old', 'Clerk', 'Contoso', '2018', '2020'),
  createAchievement('ALPHA', 'Cut ALPHA costs by 30%', 'new'),
  createAchievement('BRAVO', 'Trained 12 BRAVO staff', 'new'),
  createAchievement('CHARLIE', 'Built CHARLIE forecasts', 'old'),
  createItem('DELTA', { kind: 'skill', name: 'DELTA planning' }),
  createItem('ECHO', { kind: 'tool', name: 'ECHO' }),
];
const context = createContext(EVIDENCE);

const listTargets = (sections) =>
  sections.flatMap((section) => section.lines.map((line) => ({ section, line })));
const typeLine = (sections, { section, line }, text, cutLine?) =>
  applyTyping(sections, { sectionKey: section.key, lineId: line.id }, text, {
    ...context,
    cutLine,
  });
const editLines =
  (change) =>
  (sections, { section, line }) =>
    updateSectionLines(sections, section.key, (lines) => change(lines, line.id, section));
const replaceWords = (text) => text.replace(/\b[A-Z]?[a-z]+/g, 'eigenwort');

const EDITS = {
  translate: (sections, target) =>
    typeLine(sections, target, replaceWords(target.line.text)).sections,
  shorten: (sections, target) =>
    typeLine(sections, target, target.line.text.replace(/[^A-Z]+/g, ' ')).sections,
  split: (sections, target) =>
    typeLine(sections, target, target.line.text.replace(' ', ' \n')).sections,
  addLine: (sections, target) =>
    typeLine(sections, target, `${target.line.text}\neigenwort`).sections,
  copyAndPaste: (sections, target, other) =>
    typeLine(sections, other, `${other.line.text}\n${target.line.text}`).sections,
  cutAndPaste: (sections, target, other) => {
    if (target.line === other.line) return sections;
    const cut = typeLine(sections, target, '');
    return typeLine(cut.sections, other, `${other.line.text} ${target.line.text}`, cut.cutLine)
      .sections;
  },
  join: editLines((lines, id) => deleteBackward(lines, id).lines),
  moveDown: editLines((lines, id) => moveLine(lines, id, 1)),
  toggleBullet: editLines((lines, id) => updateLine(lines, id, toggleBullet)),
  toggleTick: editLines((lines, id) =>
    updateLine(lines, id, (line) => setLineHidden(line, !line.hidden)),
  ),
  rewriteSection: editLines((lines, _, { kind }) =>
    applyBody(lines, replaceWords(getBody(lines)), isNameList(kind)),
  ),
  moveToSection: (sections, { line }, other) =>
    moveLineToSection(sections, line.id, other.section.key),
  toggleSection: (sections, { section }) =>
    updateSections(sections, [section.key], { hidden: !section.hidden }),
  addEvidence: (sections) => addEvidence(sections, EVIDENCE, 'en-GB'),
  changeLanguage: (sections) => localizeSections(sections, 'de'),
};

function applyEdits(steps) {
  const history = [buildSections(profile, EVIDENCE)];
  for (const [name, index, otherIndex] of steps) {
    const targets = listTargets(history.at(-1));
    if (name !== 'undo') {
      history.push(
        EDITS[name](
          history.at(-1),
          targets[index % targets.length],
          targets[otherIndex % targets.length],
        ),
      );
    } else if (history.length > 1) history.pop();
  }
  return history.at(-1);
}

function correctItem(id, isDeleted) {
  const correction = { text: 'Corrected by 25%', name: 'Corrected' };
  return EVIDENCE.flatMap((other) =>
    other.id !== id ? other : isDeleted ? [] : { ...other, ...correction },
  );
}

function checkProperty(assertResult) {
  const step = fc.tuple(fc.constantFrom('undo', ...Object.keys(EDITS)), fc.nat(99), fc.nat(99));
  const steps = fc.array(step, { maxLength: 25, size: 'max' });
  fc.assert(
    fc.property(steps, fc.constantFrom(...MARKERS), fc.boolean(), (edits, marker, isDeleted) => {
      assertResult(applyEdits(edits), correctItem(marker, isDeleted), marker);
    }),
    { seed: 2027, numRuns: 300 },
  );
}

const listPrintedLines = (sections) =>
  sections.filter(({ hidden }) => !hidden).flatMap(({ lines }) => getPrintedLines(lines));

test('after any edits and one correction, every visible line that rests on the item is pointed out', () => {
  checkProperty((sections, items, marker) => {
    const flaggedIds = listCorrections(sections, items).map(({ line }) => line.id);
    const missedLines = listPrintedLines(sections).filter(
      ({ id, text }) => text.includes(marker) && !flaggedIds.includes(id),
    );
    expect(missedLines).toEqual([]);
  });
});

test('Accept all removes none of the user’s own words', () => {
  const countOwnWords = (sections) =>
    listPrintedLines(sections).flatMap(({ text }) => text.match(/eigenwort/g) ?? []).length;
  checkProperty((sections, items) => {
    expect(countOwnWords(acceptAll(sections, items))).toBe(countOwnWords(sections));
  });
});

test('the usage index shows waiting updates exactly when the editor does', () => {
  checkProperty((sections, items) => {
    expect(hasWaitingUpdates(buildUsageIndex(sections), createContext(items).wordings)).toBe(
      listCorrections(sections, items).length > 0,
    );
  });
});

test('line ids stay unique', () => {
  checkProperty((sections) => {
    const ids = listTargets(sections).map(({ line }) => line.id);
    expect(new Set(ids).size).toBe(ids.length);
  });
});
