import { codeOf } from '../../utils/errors';
import { rejectAfterTimeout } from '../../utils/timeout';

/** A request that takes this long is accompanied by a probe, which tells slow from offline. */
const PROBE_DELAY_MS = 3000;
/** With the delay before it, under 10 s, so that the banner is up by then. */
const PROBE_TIMEOUT_MS = 6000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5000;
/** Ends a request whose own socket is dead while probes get through. */
const REQUEST_TIMEOUT_MS = 60_000;

class ConnectionError extends Error {}

/** Whether the server answered, and would answer the same again. */
export function isRejection(error: unknown): boolean {
  return ['permission-denied', 'invalid-argument', 'failed-precondition'].includes(codeOf(error));
}

interface Options {
  /** A small request. */
  sendProbe: () => Promise<unknown>;
  onChange: (isOffline: boolean) => void;
}

/** Decides whether the app is offline: only when a small request fails, never because a large one is slow. */
export class ConnectionMonitor {
  isOffline = false;
  private hasNetwork = true;
  private responseCount = 0;
  private probe: Promise<void> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly rejectCallbacks = new Set<(error: Error) => void>();

  constructor(private readonly options: Options) {}

  /** Rejects if the app is offline or goes offline, and after `timeoutMs`. */
  async sendRequest<Response>(
    send: () => Promise<Response>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Response> {
    if (this.isOffline) throw new ConnectionError('The app is offline.');
    const probeTimer = setInterval(() => void this.verifyConnection(), PROBE_DELAY_MS);
    try {
      const response = await this.runWithTimeout(send(), timeoutMs);
      this.responseCount += 1;
      return response;
    } catch (error) {
      if (!isRejection(error)) await this.verifyConnection();
      throw error;
    } finally {
      clearInterval(probeTimer);
    }
  }

  /** Goes offline unless the server answers a probe, or any other request meanwhile. */
  verifyConnection(): Promise<void> {
    if (this.isOffline) return Promise.resolve();
    const initialResponseCount = this.responseCount;
    this.probe ??= this.runWithTimeout(this.isServerReachable(), PROBE_TIMEOUT_MS)
      .catch(() => this.responseCount > initialResponseCount)
      .then((isReachable) => {
        this.probe = undefined;
        if (!isReachable) this.setOffline(true);
      });
    return this.probe;
  }

  /** A network that has come back counts only once the server has answered over it. */
  setNetworkState(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    if (!hasNetwork) this.setOffline(true);
    this.probeUntilOnline();
  }

  close(): void {
    this.hasNetwork = false;
    this.isOffline = true;
    clearTimeout(this.retryTimer);
    this.abortRequests();
  }

  private runWithTimeout<Response>(
    request: Promise<Response>,
    timeoutMs: number,
  ): Promise<Response> {
    let rejectRequest: (error: Error) => void = () => undefined;
    const abortableRequest = new Promise<Response>((resolve, reject) => {
      rejectRequest = reject;
      request.then(resolve, reject);
    });
    this.rejectCallbacks.add(rejectRequest);
    return rejectAfterTimeout(timeoutMs, () => abortableRequest).finally(() =>
      this.rejectCallbacks.delete(rejectRequest),
    );
  }

  private isServerReachable(): Promise<boolean> {
    return this.options.sendProbe().then(() => true, isRejection);
  }

  private abortRequests(): void {
    for (const reject of this.rejectCallbacks) reject(new ConnectionError('The app went offline.'));
    this.rejectCallbacks.clear();
  }

  // No probe is abandoned, so that a very slow link still gets through.
  private probeUntilOnline(delayMs = MIN_RETRY_DELAY_MS): void {
    clearTimeout(this.retryTimer);
    if (!this.isOffline || !this.hasNetwork) return;
    void this.isServerReachable().then((isReachable) => {
      if (isReachable && this.hasNetwork) this.setOffline(false);
    });
    const nextDelayMs = Math.min(delayMs * 1.5, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => this.probeUntilOnline(nextDelayMs), delayMs);
  }

  private setOffline(isOffline: boolean): void {
    if (isOffline === this.isOffline) return;
    this.isOffline = isOffline;
    if (isOffline) this.abortRequests();
    this.probeUntilOnline();
    this.options.onChange(isOffline);
  }
}
