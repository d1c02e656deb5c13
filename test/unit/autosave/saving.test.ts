import * as v from 'valibot';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { draftSchema } from '@/domain/autosave/draftSchema';
import { collections } from '@/domain/records/collections';
import { bodyOf, cv } from '../../fixtures/smallCareer';
import { LATENCY, openDevice, startServer } from './devices';

let server, device;
beforeEach(() => {
  vi.useFakeTimers();
  server = startServer();
  device = openDevice(server);
});
afterEach(() => vi.useRealTimers());

async function typeSlowly(key, text) {
  for (let length = 1; length <= text.length; length += 1) {
    device.type(key, text.slice(0, length));
    await vi.advanceTimersByTimeAsync(100);
  }
}

describe('saving as you type', () => {
  it('makes one write after a pause, and says saved only once the server has', async () => {
    await typeSlowly('summary', 'Nurse');
    expect([device.status(), device.writes]).toEqual(['saving', 0]);
    await vi.runAllTimersAsync();
    expect([device.status(), device.writes, server.body('summary')]).toEqual(['saved', 1, 'Nurse']);
    expect(device.draft).toBeUndefined();
  });

  it('saves someone who never pauses', async () => {
    await typeSlowly('summary', 'x'.repeat(60));
    expect(server.body('summary')).toBe('x'.repeat(50));
  });

  it.each([0, 5 * LATENCY])(
    'keeps what is typed during a write whose echo takes %i ms',
    async (lag) => {
      device.lag = lag;
      device.type('summary', 'One');
      void device.saver.flush();
      device.type('summary', 'One two');
      await vi.advanceTimersByTimeAsync(10 * LATENCY);
      expect([device.status(), device.body('summary')]).toEqual(['saving', 'One two']);
      await vi.runAllTimersAsync();
      expect(server.body('summary')).toBe('One two');
    },
  );

  it('hands an export the text that was just typed', async () => {
    device.type('summary', 'Just typed');
    const flushed = device.saver.flush();
    await vi.advanceTimersByTimeAsync(LATENCY);
    expect(bodyOf((await flushed).sections, 'summary')).toBe('Just typed');
  });

  it.each([
    ['offline', 'offline'],
    ['refuse', 'refused'],
  ])('keeps the text through the fault "%s", and through a reload', async (fault, status) => {
    device.fault = fault;
    device.type('summary', 'Kept');
    await vi.runAllTimersAsync();
    expect([device.status(), device.writes, server.record.revision]).toEqual([status, 1, 1]);

    const reloaded = openDevice(server, { draft: device.draft });
    void reloaded.saver.flush();
    await vi.runAllTimersAsync();
    expect([reloaded.status(), server.body('summary')]).toEqual(['saved', 'Kept']);
  });

  it.each(['stall', 'dropAnswer'])(
    'says so after the fault "%s", then carries on unasked',
    async (fault) => {
      device.fault = fault;
      device.type('summary', 'One');
      await vi.advanceTimersByTimeAsync(11_000);
      device.fault = 'none';
      device.type('summary', 'One two');
      await vi.advanceTimersByTimeAsync(1000);
      expect([device.status(), device.writes]).toEqual(['unconfirmed', 1]);
      await vi.runAllTimersAsync();
      expect([device.status(), server.body('summary')]).toEqual(['saved', 'One two']);
    },
  );

  it('knows its own write when a reload came before the answer', async () => {
    device.type('summary', 'One');
    void device.saver.flush();
    device.type('summary', 'One two');
    device.fault = 'offline';
    const reloaded = openDevice(server, { draft: device.draft, stored: cv });
    await vi.runAllTimersAsync();
    expect([reloaded.status(), server.body('summary')]).toEqual(['saved', 'One two']);
  });

  it('holds text over the limit in a draft, and sends none of it', async () => {
    device.type('summary', 'x'.repeat(20_001));
    await vi.runAllTimersAsync();
    expect([device.status(), device.writes]).toEqual(['invalid', 0]);
    expect(v.is(draftSchema(collections.cvs), device.draft)).toBe(true);
    expect(v.is(draftSchema(collections.cvs), { ...device.draft, mine: { sections: 3 } })).toBe(
      false,
    );
  });
});

describe('undo', () => {
  it('takes back a run of typing at once, after it was saved, and can be redone', async () => {
    await typeSlowly('summary', 'Nurse');
    await typeSlowly('tools', 'Epic');
    await vi.runAllTimersAsync();
    device.saver.undo();
    await vi.runAllTimersAsync();
    expect([server.body('summary'), server.body('tools')]).toEqual(['Nurse', 'Excel']);
    device.saver.undo();
    expect(device.saver.getState().canUndo).toBe(false);
    expect(device.body('summary')).toBe('Analyst of six years.');
    device.saver.redo();
    device.saver.redo();
    expect([device.body('tools'), device.saver.getState().canRedo]).toEqual(['Epic', false]);
  });
});
