// Drives two devices, one of them with two tabs, through seeded random actions and faults.
import { deleteRecord, updateRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import type { Change } from '@/types/records.types';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  advanceTime,
  createServer,
  CV_SCOPE,
  insertNote,
  NOTES,
  TestTab,
  useFakeClock,
  WATCHED,
} from './testTab';

useFakeClock();

const DAY_MS = 86_400_000;

/** Every action writes a token of its own, such as `<7>`, and the model notes what the user was told. */
class Model {
  readonly acknowledgedTokens = new Set<string>();
  readonly cancelledTokens = new Set<string>();
  /** Tokens that a user saw in a note when they deleted it. */
  readonly deletedTokens = new Set<string>();
  /** Each revision of a note on the server. No two saves of the model have the same text. */
  readonly storedNoteTexts: unknown[] = [];
  private tokenCount = 0;

  createToken() {
    return `<${(this.tokenCount += 1)}>`;
  }

  async saveToken(tab: TestTab, token: string, change: Change) {
    const result = await tab.engine.writer.saveChanges([change]);
    if (result.status !== 'waiting') return;
    if (!result.isMemoryOnly) this.acknowledgedTokens.add(token);
    void result.outcome.then(
      ({ status }) => status === 'saved' && this.acknowledgedTokens.add(token),
    );
  }
}

const findTokens = (value: unknown): string[] => JSON.stringify(value).match(/<\d+>/g) ?? [];
const pickItem = (items = [], choice: number) => items[choice % items.length];

const SAVING_ACTIONS = {
  async addNote(model: Model, tab: TestTab) {
    const token = model.createToken();
    await model.saveToken(tab, token, insertNote(`note-${token.slice(1, -1)}`, token));
  },
  async editNote(model: Model, tab: TestTab, choice: number) {
    const note = pickItem(tab.getRecords(NOTES), choice);
    const token = model.createToken();
    if (note)
      await model.saveToken(tab, token, updateRecord(NOTES, note, { text: note.text + token }));
  },
  async deleteNote(model: Model, tab: TestTab, choice: number) {
    const note = pickItem(tab.getRecords(NOTES), choice);
    if (!note) return;
    for (const token of findTokens(note)) model.deletedTokens.add(token);
    await tab.engine.writer.saveChanges([deleteRecord(NOTES, note)]);
  },
  async typeCvLine(model: Model, tab: TestTab, choice: number) {
    const [cv] = tab.getRecords(CV_SCOPE) ?? [];
    if (!cv) return;
    const token = model.createToken();
    const edited = pickItem(cv.sections, choice);
    const lines = [...edited.lines, { id: `line-${token.slice(1, -1)}`, text: token }];
    const sections = cv.sections.map((section) =>
      section === edited ? { ...section, lines } : section,
    );
    tab.engine.writer.saveEdit(updateRecord(collections.cvs, cv, { sections }));
    await advanceTime(0);
    if (!tab.unsavedWrites.some(({ isMemoryOnly }) => isMemoryOnly))
      model.acknowledgedTokens.add(token);
  },
};

const OTHER_ACTIONS = {
  async cancelForm(model: Model, tab: TestTab) {
    const token = model.createToken();
    model.cancelledTokens.add(token);
    await tab.engine.drafts.writeDraft('note:role:new', token);
    tab.engine.drafts.removeDraft('note:role:new');
  },
  restartTab: (_model: Model, tab: TestTab) => tab.restart(),
  cutLink: (_model: Model, tab: TestTab, choice: number) =>
    tab.link.setFault(pickItem(['refuse', 'stall', 'dropAcknowledgement'], choice)),
  restoreLink: (_model: Model, tab: TestTab) => tab.link.setFault(undefined),
  fillStorage: (_model: Model, tab: TestTab, choice: number) =>
    (tab.storage.quotaBytes = choice % 2 ? 0 : tab.storage.getUsedBytes()),
  freeStorage: (_model: Model, tab: TestTab) => (tab.storage.quotaBytes = Infinity),
  skewClock: (_model: Model, _tab: TestTab, choice: number) =>
    vi.setSystemTime(Date.now() + ((choice % 5) - 2) * DAY_MS),
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    {
      weight: 3,
      arbitrary: fc.constantFrom(...Object.keys(SAVING_ACTIONS), 'typeCvLine', 'restoreLink'),
    },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(OTHER_ACTIONS), 'freeStorage') },
  ),
  tabIndex: fc.nat(2),
  choice: fc.nat(99),
  pauseMs: fc.constantFrom(0, 5, 60, 300, 800, 2500, 12_000),
});

async function runScenario(seed: number) {
  const server = createServer();
  const [laptop, phone] = [new TestTab(server), new TestTab(server)];
  const tabs = [laptop, new TestTab(server, laptop.storage, laptop.link), phone];
  const latencies = fc.sample(fc.nat(400), { seed, numRuns: 97, unbiased: true });
  let messageCount = 0;
  for (const tab of tabs) {
    tab.link.getLatencyMs = () => pickItem(latencies, (messageCount += 1));
    await tab.open();
  }

  const model = new Model();
  server.createDatabase().addListener(
    { path: NOTES.path, syncedAfter: 0 },
    {
      onDocuments: (documents) => {
        for (const { fields } of documents)
          if (!fields.deleted) model.storedNoteTexts.push(fields.text);
      },
    },
  );
  for (const { actionName, tabIndex, choice, pauseMs } of fc.sample(stepArbitrary, {
    seed,
    numRuns: 150,
    unbiased: true,
  })) {
    const tab = tabs[tabIndex];
    const action = tab.engine.connection.isOffline
      ? OTHER_ACTIONS[actionName]
      : (SAVING_ACTIONS[actionName] ?? OTHER_ACTIONS[actionName]);
    await action?.(model, tab, choice);
    await advanceTime(pauseMs);
  }

  for (const tab of tabs) {
    tab.link.setFault(undefined);
    tab.storage.quotaBytes = Infinity;
    tab.engine.restartSubscriptions();
  }
  await advanceTime(300_000);
  return { server, tabs, model };
}

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

test.each(SEEDS)(
  'seed %i: nothing promised is lost or doubled, and every cache equals the server',
  async (seed) => {
    const { server, tabs, model } = await runScenario(seed);
    const storedTokens = findTokens([server.listRecords(NOTES), server.listRecords(CV_SCOPE)]);
    const unsavedWrites = tabs.flatMap((tab) => tab.unsavedWrites);
    const unsavedTokens = findTokens(
      unsavedWrites.flatMap(({ changes }) => changes.map(({ record }) => record)),
    );
    const accountedTokens = new Set([...storedTokens, ...unsavedTokens, ...model.deletedTokens]);

    expect(model.acknowledgedTokens.size).toBeGreaterThan(0);
    expect(
      [...model.acknowledgedTokens].filter((token) => !accountedTokens.has(token)),
      'lost',
    ).toEqual([]);
    expect(storedTokens, 'doubled').toEqual([...new Set(storedTokens)]);
    expect(
      storedTokens.filter((token) => model.cancelledTokens.has(token)),
      'cancelled',
    ).toEqual([]);
    expect(model.storedNoteTexts, 'applied twice').toEqual([...new Set(model.storedNoteTexts)]);
    // Added lines never overlap, so only a note can be held for the user's choice.
    expect(
      unsavedWrites.filter(({ refusal, isEdit }) => !refusal || isEdit),
      'still unsaved',
    ).toEqual([]);

    const sortById = (records) =>
      records?.toSorted((first, second) => first.id.localeCompare(second.id));
    for (const tab of tabs) {
      tab.link.setFault('refuse');
      await tab.restart();
      for (const collection of WATCHED) {
        expect(sortById(tab.getRecords(collection)), collection.name).toEqual(
          sortById(server.listRecords(collection)),
        );
      }
    }
  },
);
