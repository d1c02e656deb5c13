import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { LOOPBACK, type Ports } from '../../../dev/stack';

/**
 * - `refuse` resets every Firebase connection.
 * - `stall` keeps the connections open and forwards nothing.
 * - `dropAcknowledgement` forwards requests until one holds a Firestore write, then stalls.
 */
export type Fault = 'refuse' | 'stall' | 'dropAcknowledgement';

export const FAULTS: Fault[] = ['refuse', 'stall', 'dropAcknowledgement'];

export interface FaultProxy {
  url: string;
  injectFault: (fault: Fault) => void;
  clearFault: () => void;
  close: () => void;
}

const WRITE_MARKER = encodeURIComponent('"writes":[{');

/** Starts an HTTP proxy for one browser context. It forwards only to the stack's loopback ports. */
export async function startFaultProxy(ports: Ports): Promise<FaultProxy> {
  let activeFault: Fault | undefined;
  const firebaseResponses = new Set<ServerResponse>();

  function resetFirebaseConnections() {
    for (const response of firebaseResponses) response.destroy();
  }

  async function forwardRequest(incoming: IncomingMessage, response: ServerResponse) {
    const url = new URL(incoming.url);
    const port = Number(url.port);
    const isFirebase = [ports.auth, ports.firestore, ports.functions].includes(port);
    const isRefused = isFirebase ? activeFault === 'refuse' : port !== ports.site;
    if (isRefused) return void response.destroy();
    if (isFirebase) firebaseResponses.add(response);
    response.on('close', () => firebaseResponses.delete(response));

    const isStalled = () => isFirebase && activeFault === 'stall';
    const body = await buffer(incoming);
    if (isStalled()) return;
    if (activeFault === 'dropAcknowledgement' && body.includes(WRITE_MARKER)) activeFault = 'stall';

    const { method, headers } = incoming;
    const path = url.pathname + url.search;
    const outgoing = request({ host: LOOPBACK, port, path, method, headers, agent: false });
    outgoing.on('response', (upstream) => {
      response.writeHead(upstream.statusCode, upstream.headers);
      upstream.on('data', (chunk) => isStalled() || response.write(chunk));
      upstream.on('end', () => isStalled() || response.end());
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
    injectFault: (fault) => {
      activeFault = fault;
      if (fault === 'refuse') resetFirebaseConnections();
    },
    clearFault: () => {
      // A stalled connection has lost data, so it cannot resume.
      if (activeFault === 'stall') resetFirebaseConnections();
      activeFault = undefined;
    },
    close: () => server.close().closeAllConnections(),
  };
}
