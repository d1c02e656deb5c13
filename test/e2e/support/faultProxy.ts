import { once } from 'node:events';
import {
  createServer,
  request,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { LOOPBACK, type Ports } from '~/dev/stack';

/**
 * - `refuse` resets every Firebase connection.
 * - `stall` keeps the connections open and forwards nothing.
 * - `dropAcknowledgement` forwards requests and discards the responses.
 */
export type Fault = 'refuse' | 'stall' | 'dropAcknowledgement';

export const FAULTS: Fault[] = ['refuse', 'stall', 'dropAcknowledgement'];

export interface FaultProxy {
  url: string;
  getFault: () => Fault | undefined;
  injectFault: (fault: Fault) => void;
  /** Injects `fault` when the next Firestore write arrives, and resolves then. */
  injectFaultOnWrite: (fault: Fault) => Promise<void>;
  clearFault: () => void;
  /** Answers the website's requests with `handler`, in place of the stack's site. */
  setSiteHandler: (handler: RequestListener) => void;
  close: () => void;
}

/** Part of every commit that writes a record, and not of the one that only reads the server's time. */
const WRITE_MARKER = '"schemaVersion"';

/** Starts an HTTP proxy for one browser context. It forwards only to the stack's loopback ports. */
export async function startFaultProxy(ports: Ports): Promise<FaultProxy> {
  let activeFault: Fault | undefined;
  let onNextWrite: (() => void) | undefined;
  let siteHandler: RequestListener | undefined;
  const firebaseResponses = new Set<ServerResponse>();

  function resetFirebaseConnections() {
    for (const response of firebaseResponses) response.destroy();
  }

  function injectFault(fault: Fault) {
    onNextWrite = undefined;
    activeFault = fault;
    if (fault === 'refuse') resetFirebaseConnections();
  }

  async function forwardRequest(incoming: IncomingMessage, response: ServerResponse) {
    const url = new URL(incoming.url);
    const port = Number(url.port);
    const isFirebase = [ports.auth, ports.firestore, ports.functions].includes(port);
    if (!isFirebase && port !== ports.site) return void response.destroy();
    const path = url.pathname + url.search;
    if (!isFirebase && siteHandler) {
      incoming.url = path;
      return siteHandler(incoming, response);
    }
    if (isFirebase) firebaseResponses.add(response);
    response.on('close', () => firebaseResponses.delete(response));

    const body = await buffer(incoming);
    if (body.includes(WRITE_MARKER)) onNextWrite?.();
    const getRequestFault = () => (isFirebase ? activeFault : undefined);
    if (getRequestFault() === 'refuse') return void response.destroy();
    if (getRequestFault() === 'stall') return;

    const { method, headers } = incoming;
    const outgoing = request({ host: LOOPBACK, port, path, method, headers, agent: false });
    outgoing.on('response', (upstream) => {
      response.writeHead(upstream.statusCode, upstream.headers);
      upstream.on('data', (chunk) => getRequestFault() ?? response.write(chunk));
      upstream.on('end', () => getRequestFault() ?? response.end());
      upstream.on('error', () => response.destroy());
    });
    outgoing.on('error', () => response.destroy());
    response.on('close', () => outgoing.destroy());
    outgoing.end(body);
  }

  const server = createServer((incoming, response) => {
    forwardRequest(incoming, response).catch(() => response.destroy());
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    getFault: () => activeFault,
    injectFault,
    injectFaultOnWrite: (fault) =>
      new Promise((resolve) => {
        onNextWrite = () => resolve(injectFault(fault));
      }),
    clearFault: () => {
      // Connections that were open during the fault have lost data, so they cannot resume.
      if (activeFault) resetFirebaseConnections();
      activeFault = undefined;
    },
    setSiteHandler: (handler) => {
      siteHandler = handler;
    },
    close: () => server.close().closeAllConnections(),
  };
}
