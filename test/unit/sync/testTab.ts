import { DEFAULT_SETTINGS } from '@/domain/documents/settings';
import { createRecord, insertRecord, updateRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import { SyncEngine } from '@/sync/engine/syncEngine';
import type { CollectionDefinition, Identified } from '@/types/records.types';
import type { UnsavedWrite } from '@/types/writes.types';
import { afterEach, beforeEach, vi } from 'vitest';
import { FakeLink } from '../../support/fakeLink';
import { FakeServer } from '../../support/fakeServer';
import { FakeStorage } from './fakeStorage';

export const NOTES = collections.notes('role');
export const CV_SCOPE = { ...collections.cvs, onlyId: 'cv' };
export const WATCHED = [collections.applications, collections.cvSummaries, NOTES, CV_SCOPE];

export const APPLICATION = createRecord('role', {
  title: 'Data Analyst',
  employer: 'Northwind',
  requirements: [],
  status: 'saved' as const,
  statusDate: '2027-01-04',
});

export const CV = createRecord('cv', {
  name: 'CV',
  kind: 'base' as const,
  settings: DEFAULT_SETTINGS,
  sections: ['first', 'second'].map((key) => ({
    key,
    kind: 'custom' as const,
    heading: key,
    lines: [{ id: key, text: 'Start' }],
  })),
});

let idCount = 0;

export function useFakeClock() {
  beforeEach(() => {
    idCount = 0;
    vi.useFakeTimers();
  });
  afterEach(() => void vi.useRealTimers());
}

export const advanceTime = (durationMs = 15_000) => vi.advanceTimersByTimeAsync(durationMs);

/** Its clock follows `performance.now()`, so `vi.setSystemTime` changes only the devices' clocks. */
export function createServer() {
  const server = new FakeServer(() => Date.UTC(2027, 0, 4) + performance.now());
  const account = {
    id: 'user',
    email: '',
    planId: 'plus',
    aiConsent: false,
    createdAt: CV.createdAt,
    dataVersion: 2,
  };
  server.seedRecords([
    insertRecord(collections.account('user'), account),
    insertRecord(collections.applications, APPLICATION),
    insertRecord(collections.cvs, CV),
  ]);
  return server;
}

export const insertNote = (id: string, text = id) =>
  insertRecord(NOTES, createRecord(id, { text }));

/** One app process or browser tab. Tabs that share `storage` are on one device. */
export class TestTab {
  engine: SyncEngine;
  unsavedWrites: UnsavedWrite[] = [];
  hasUnfinishedImport = false;
  private disconnectStorage: () => void;

  constructor(
    private readonly server: FakeServer,
    readonly storage = new FakeStorage(),
    readonly link = new FakeLink(),
    private readonly userId = 'user',
  ) {}

  async open(watched: readonly CollectionDefinition[] = WATCHED) {
    const storage = this.storage.connectTab((key) => void engine.handleStorageChange(key));
    const engine = new SyncEngine({
      userId: this.userId,
      database: this.link.wrapDatabase(this.server.createDatabase()),
      storage,
      createId: () => `id${(idCount += 1)}`,
      logError: () => undefined,
      onOfflineChange: () => undefined,
      onCollectionChange: () => undefined,
      onWritesChange: (writes) => (this.unsavedWrites = writes),
      onUnfinishedImportChange: (hasUnfinishedImport) =>
        (this.hasUnfinishedImport = hasUnfinishedImport),
    });
    this.engine = engine;
    this.unsavedWrites = [];
    this.disconnectStorage = storage.disconnect;
    await engine.start();
    for (const collection of watched) engine.subscriptions.subscribe(collection);
    await advanceTime(0);
    return this;
  }

  /** Ends the process without warning. */
  kill() {
    this.disconnectStorage();
    void this.engine.close();
  }

  restart(watched?: readonly CollectionDefinition[]) {
    this.kill();
    return this.open(watched);
  }

  getRecords<Item extends Identified>(collection: CollectionDefinition<Item>) {
    return this.engine.subscriptions.getState(collection).records as Item[] | undefined;
  }

  /** Sets the text of the line in the CV's section `sectionKey`, as a keystroke does. */
  typeInCv(sectionKey: string, text: string) {
    const [cv] = this.getRecords(CV_SCOPE);
    const sections = cv.sections.map((section) =>
      section.key === sectionKey ? { ...section, lines: [{ id: sectionKey, text }] } : section,
    );
    this.engine.writer.saveEdit(updateRecord(collections.cvs, cv, { sections }));
  }
}

export const getLineTexts = ([cv]: (typeof CV)[]) =>
  cv.sections.flatMap(({ lines }) => lines.map(({ text }) => text));
