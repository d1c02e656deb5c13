import { Autosaver } from '@/domain/autosave/autosaver';
import { mergeCv } from '@/domain/cv/mergeCv';
import { collections } from '@/domain/records/collections';
import { bodyOf, cv, withBody } from '../../fixtures/smallCareer';

export const LATENCY = 50;
const TIME_OUT = 10_000;

const overTheWire = (value) => value && JSON.parse(JSON.stringify(value));
const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Holds one CV, and takes only its next revision, as the rules do. */
export function startServer() {
  const server = {
    record: overTheWire(cv),
    devices: [],
    take(record) {
      if (record.revision !== server.record.revision + 1) return 'refused';
      server.record = overTheWire(record);
      for (const device of server.devices) {
        setTimeout(() => device.saver.receive(overTheWire(record)), device.lag);
      }
      return 'saved';
    },
    body: (key) => bodyOf(server.record.sections, key),
  };
  return server;
}

const FAULTS = {
  none: async (send) => ({ status: await after(LATENCY).then(send) }),
  offline: async () => ({ status: 'offline' }),
  refuse: () => after(LATENCY).then(() => ({ status: 'refused' })),
  stall: (send) =>
    after(TIME_OUT).then(() => ({ status: 'unconfirmed', outcome: after(TIME_OUT).then(send) })),
  // The write lands unheard, so it is sent again and refused.
  dropAnswer: (send) =>
    after(LATENCY)
      .then(send)
      .then(() => FAULTS.stall(send)),
};

export function openDevice(server, { draft, stored = server.record } = {}) {
  const device = { fault: 'none', lag: LATENCY, draft, writes: 0 };
  const setup = {
    collection: collections.cvs,
    merge: mergeCv,
    keepDraft: (unsaved) => (device.draft = overTheWire(unsaved)),
    save: ([{ record }]) => {
      device.writes += 1;
      return FAULTS[device.fault](() => server.take(record));
    },
  };
  const saver = new Autosaver(setup, stored, draft);
  const editSections = (change, field?) =>
    saver.edit((value) => ({ ...value, sections: change(value.sections) }), field);
  server.devices.push(device);
  return Object.assign(device, {
    saver,
    editSections,
    type: (key, body) => editSections((sections) => withBody(sections, key, body), key),
    body: (key) => bodyOf(saver.getState().value.sections, key),
    status: () => saver.getState().status,
    clashes: () => saver.getState().clashes,
  });
}
