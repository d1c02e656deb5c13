import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { mergeTextFields } from '@/domain/autosave/merge';
import { moveGroup, removeSections } from '@/domain/cv/outline';
import { addEvidence } from '@/domain/cv/unusedEvidence';
import { revised } from '@/domain/records/changes';
import { job, keysOf } from '../../fixtures/smallCareer';
import { openDevice, startServer } from './devices';

let server, phone, laptop;
function start() {
  server = startServer();
  [phone, laptop] = [openDevice(server), openDevice(server)];
}
beforeEach(() => {
  vi.useFakeTimers();
  start();
});
afterEach(() => vi.useRealTimers());

describe('two devices', () => {
  it('keep edits to different sections, and undo only their own', async () => {
    phone.type('summary', 'From the phone');
    laptop.type('tools', 'From the laptop');
    await vi.runAllTimersAsync();
    for (const place of [server, phone, laptop]) {
      expect([place.body('summary'), place.body('tools')]).toEqual([
        'From the phone',
        'From the laptop',
      ]);
    }
    phone.saver.undo();
    await vi.runAllTimersAsync();
    expect([server.body('summary'), server.body('tools')]).toEqual([
      'Analyst of six years.',
      'From the laptop',
    ]);
  });

  it('keep a move from one and an addition and a removal from the other', async () => {
    phone.editSections((sections) => moveGroup(sections, 'summary', 1));
    laptop.editSections((sections) =>
      addEvidence(
        removeSections(sections, ['achievements']),
        [job('first', 'Clerk', 'Acme', '2010', '2011')],
        'en-GB',
      ),
    );
    await vi.runAllTimersAsync();
    expect(keysOf(server.record.sections).slice(0, 5)).toEqual([
      'northwind',
      'contoso',
      'first',
      'summary',
      'degree',
    ]);
  });

  it('keep an export date written while someone types', async () => {
    phone.type('summary', 'Typing');
    server.take(revised(server.record, { lastExportedAt: '2027-01-01T00:00:00.000Z' }));
    await vi.runAllTimersAsync();
    phone.saver.undo();
    await vi.runAllTimersAsync();
    expect(server.record).toMatchObject({
      revision: 4,
      lastExportedAt: '2027-01-01T00:00:00.000Z',
    });
  });

  it('ask before a removal takes an edit with it', async () => {
    phone.editSections((sections) => removeSections(sections, ['tools']));
    laptop.type('tools', 'Excel, Power BI');
    await vi.runAllTimersAsync();
    expect(laptop.clashes()).toMatchObject([{ label: 'Tools', theirs: '(Section removed)' }]);
    laptop.saver.settle(laptop.clashes()[0], 'mine');
    await vi.runAllTimersAsync();
    expect(phone.body('tools')).toBe('Excel, Power BI');
  });

  it('merge a record of text fields one field at a time', () => {
    const settle = vi.fn(() => 'theirs');
    const versions = {
      base: { to: 'a', body: 'a', revision: 1 },
      mine: { to: 'b', body: 'b', revision: 1 },
      theirs: { to: 'a', body: 'c', revision: 2 },
    };
    expect(mergeTextFields(versions, { to: 'To', body: 'Letter' }, settle)).toEqual({
      to: 'b',
      body: 'c',
      revision: 2,
    });
    expect(settle.mock.calls).toEqual([[{ id: 'body', label: 'Letter', mine: 'b', theirs: 'c' }]]);
  });
});

describe('two devices in one section', () => {
  beforeEach(async () => {
    phone.type('summary', 'From the phone');
    laptop.type('summary', 'From the laptop');
    laptop.type('tools', 'Power BI');
    await vi.runAllTimersAsync();
  });

  it('ask the second, which overwrites nothing meanwhile', () => {
    expect([phone.status(), laptop.status(), server.body('summary')]).toEqual([
      'saved',
      'clash',
      'From the phone',
    ]);
    expect(laptop.clashes()).toEqual([
      {
        id: 'summary',
        label: 'Summary',
        mine: 'Summary\nFrom the laptop',
        theirs: 'Summary\nFrom the phone',
      },
    ]);
    expect(openDevice(server, { draft: laptop.draft }).clashes()).toEqual(laptop.clashes());
  });

  it.each([
    ['mine', 'From the laptop'],
    ['theirs', 'From the phone'],
  ])('save the answer "%s" with the other edits', async (side, summary) => {
    laptop.saver.settle(laptop.clashes()[0], side);
    await vi.runAllTimersAsync();
    expect([phone.body('summary'), phone.body('tools')]).toEqual([summary, 'Power BI']);
  });

  it('can undo giving up their own words', () => {
    laptop.saver.settle(laptop.clashes()[0], 'theirs');
    laptop.saver.undo();
    expect(laptop.body('summary')).toBe('From the laptop');
  });
});

describe('200 edits on a bad connection', () => {
  const step = fc.record({
    onPhone: fc.boolean(),
    fault: fc.constantFrom('none', 'none', 'offline', 'refuse', 'stall', 'dropAnswer'),
    lag: fc.nat(400),
    pause: fc.nat(4000),
  });

  it('lose nothing, double nothing and ask nothing', async () => {
    const run = async (steps) => {
      start();
      const typed = { summary: phone.body('summary'), tools: laptop.body('tools') };
      for (const [number, { onPhone, fault, lag, pause }] of steps.entries()) {
        const [device, key] = onPhone ? [phone, 'summary'] : [laptop, 'tools'];
        Object.assign(device, { fault, lag }).type(key, `${device.body(key)} ${number}`);
        typed[key] += ` ${number}`;
        await vi.advanceTimersByTimeAsync(pause);
      }
      for (const device of [phone, laptop]) {
        device.fault = 'none';
        await vi.runAllTimersAsync();
        void device.saver.flush();
      }
      await vi.runAllTimersAsync();
      expect([phone.status(), laptop.status()]).toEqual(['saved', 'saved']);
      expect({ summary: server.body('summary'), tools: server.body('tools') }).toEqual(typed);
    };
    const steps = fc.array(step, { minLength: 200, maxLength: 200 });
    await fc.assert(fc.asyncProperty(steps, run), { seed: 7, numRuns: 10, endOnFailure: true });
  });
});
