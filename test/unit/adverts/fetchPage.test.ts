import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { fetchPage, PAGE_LIMITS, PageRefusedError } from '@/services/device/fetchPage';

const HTML_HEADERS = { 'Content-Type': 'text/html; charset=utf-8' };

async function startServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/`;
}

test('follows a redirect to the page', async () => {
  const url = await startServer((request, response) => {
    if (request.url === '/') response.writeHead(302, { Location: '/job' }).end();
    else response.writeHead(200, HTML_HEADERS).end('<h1>Bäckerin</h1>');
  });
  expect(await fetchPage(url)).toBe('<h1>Bäckerin</h1>');
});

test('decodes characters that span chunks', async () => {
  const html = '東'.repeat(200_000);
  const url = await startServer((_, response) => response.writeHead(200, HTML_HEADERS).end(html));
  expect(await fetchPage(url)).toBe(html);
});

test('decodes by the charset that the response declares', async () => {
  const url = await startServer((_, response) =>
    response
      .writeHead(200, { 'Content-Type': 'text/html; charset="ISO-8859-1"' })
      .end(Buffer.from('B\xe4ckerin, 15 \x80', 'latin1')),
  );
  expect(await fetchPage(url)).toBe('Bäckerin, 15 €');
});

test.each([
  [200, 'text/html; charset=Shift_JIS'],
  [403, 'text/html'],
  [200, 'application/pdf'],
])('refuses status %i with type %s', async (status, contentType) => {
  const url = await startServer((_, response) =>
    response.writeHead(status, { 'Content-Type': contentType }).end('x'),
  );
  await expect(fetchPage(url)).rejects.toThrow(PageRefusedError);
});

test('stops reading at the size limit', async () => {
  const url = await startServer((_, response) =>
    response.writeHead(200, HTML_HEADERS).write('x'.repeat(PAGE_LIMITS.byteCount + 1)),
  );
  await expect(fetchPage(url)).rejects.toThrow('Body exceeds');
});

test('aborts a body that does not end within the timeout', async () => {
  const url = await startServer((_, response) =>
    response.writeHead(200, HTML_HEADERS).write('<html>'),
  );
  await expect(fetchPage(url, { ...PAGE_LIMITS, timeoutMs: 20 })).rejects.toThrow('aborted');
});

test('refuses a scheme other than http or https', async () => {
  await expect(fetchPage('data:text/html,<h1>Baker</h1>')).rejects.toThrow(PageRefusedError);
});
