import { isWebLink } from '../../utils/links';

export const PAGE_LIMITS = { timeoutMs: 15_000, byteCount: 3_000_000 };

/** The request got a response that cannot be read as a page. */
export class PageRefusedError extends Error {
  override name = 'PageRefusedError';
}

/** Expo's `TextDecoder` has only UTF-8. The library's lite build adds all but the East Asian encodings. */
async function createDecoder(contentType: string): Promise<TextDecoder> {
  const [, charset = 'utf-8'] = /charset="?([\w.:-]+)/.exec(contentType.toLowerCase()) ?? [];
  if (charset === 'utf-8') return new TextDecoder();
  try {
    const encodings = await import('@exodus/bytes/encoding-lite.js');
    const decoder = new encodings.TextDecoder(encodings.normalizeEncoding(charset) ?? 'utf-8');
    // An encoding that is not included throws only on first use.
    decoder.decode();
    return decoder;
  } catch (cause) {
    throw new PageRefusedError(`Cannot decode charset "${charset}".`, { cause });
  }
}

async function readBody(
  body: ReadableStream<Uint8Array>,
  decoder: TextDecoder,
  maxByteCount: number,
): Promise<string> {
  const reader = body.getReader();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (byteCount > maxByteCount) throw new PageRefusedError(`Body exceeds ${maxByteCount} bytes.`);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

/** Downloads the HTML at `url`, without cookies. A browser blocks this for other sites. */
export async function fetchPage(url: string, limits = PAGE_LIMITS): Promise<string> {
  if (!isWebLink(url)) throw new PageRefusedError(`url is not an http or https address: ${url}`);
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), limits.timeoutMs);
  try {
    const { ok, status, headers, body } = await fetch(url, {
      headers: { Accept: 'text/html,application/xhtml+xml' },
      credentials: 'omit',
      signal: controller.signal,
    });
    const contentType = headers.get('content-type') ?? '';
    if (!ok || !body || !/html/i.test(contentType))
      throw new PageRefusedError(`Expected HTML, got status ${status} and type "${contentType}".`);
    return await readBody(body, await createDecoder(contentType), limits.byteCount);
  } finally {
    clearTimeout(timeoutId);
    // Stops the download of a body that was not read to its end.
    controller.abort();
  }
}
