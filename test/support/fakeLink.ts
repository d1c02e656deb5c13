import type { Database, DocumentObserver } from '../../src/types/database.types';
import { createFirestoreError } from './fakeServer';

/**
 * - `refuse` fails every request at once.
 * - `stall` forwards nothing, and never answers.
 * - `dropAcknowledgement` forwards requests, and never answers.
 */
export type LinkFault = 'refuse' | 'stall' | 'dropAcknowledgement';

const NO_RESPONSE = new Promise<never>(() => undefined);

/** One device's network path to a database. */
export class FakeLink {
  fault: LinkFault | undefined;
  /** The delay of one message in either direction. */
  getLatencyMs: (payload?: unknown) => number = () => 0;
  private readonly observers = new Set<DocumentObserver>();

  setFault(fault: LinkFault | undefined) {
    this.fault = fault;
    if (!fault) return;
    // A stream that lost data is dead, and only a refused one says so.
    const observers = [...this.observers];
    this.observers.clear();
    if (fault === 'refuse') for (const observer of observers) observer.onInterrupted();
  }

  wrapDatabase(database: Database): Database {
    const forwardRequest = (send) => async (request?: unknown) => {
      await this.delayMessage(request);
      if (this.fault === 'refuse') throw createFirestoreError('unavailable');
      if (this.fault === 'stall') return NO_RESPONSE;
      const [result] = await Promise.allSettled([send(request)]);
      await this.delayMessage(result);
      if (this.fault) return NO_RESPONSE;
      if (result.status === 'rejected') throw result.reason;
      return result.value;
    };
    return {
      ...database,
      readDocument: forwardRequest(database.readDocument),
      readPage: forwardRequest(database.readPage),
      commitWrites: forwardRequest(database.commitWrites),
      addListener: (target, observer) => {
        if (!this.fault) this.observers.add(observer);
        let delivery = Promise.resolve();
        const removeListener = database.addListener(target, {
          ...observer,
          onDocuments: (documents) => {
            delivery = Promise.all([delivery, this.delayMessage(documents)]).then(() => {
              if (this.observers.has(observer)) observer.onDocuments(documents);
            });
          },
        });
        return () => {
          this.observers.delete(observer);
          removeListener();
        };
      },
    };
  }

  private async delayMessage(payload: unknown) {
    const latencyMs = this.getLatencyMs(payload);
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
  }
}
