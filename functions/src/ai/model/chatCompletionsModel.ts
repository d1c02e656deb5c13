import { setTimeout as sleep } from 'node:timers/promises';
import { RunError, type AiModel, type ModelInput } from './aiModel';
import { parseCompletion } from './parseCompletion';
import { PROMPTS } from './prompts';
import { findProviderError } from './providerErrors';
import type { ProviderSettings } from './providerSettings';

/** Several times the longest CV, which leaves room for a model's reasoning. */
const MAX_RESPONSE_BYTES = 1_000_000;
const DEFAULT_RETRY_DELAY_MS = 1000;
/** A longer delay would leave the second request too little of the run's deadline. */
const MAX_RETRY_DELAY_MS = 15_000;

/** Strict mode requires every property to be listed in `required`, and forbids others. */
function createObjectSchema(properties: Record<string, object>): object {
  const required = Object.keys(properties);
  return { type: 'object', properties, required, additionalProperties: false };
}

function createRequestBody(settings: ProviderSettings, input: ModelInput): string {
  const { instructions, listName, itemProperties } = PROMPTS[input.task];
  const schema = createObjectSchema({
    [listName]: { type: 'array', items: createObjectSchema(itemProperties) },
  });
  const fields = Object.entries({
    model: settings.modelName,
    response_format: { type: 'json_schema', json_schema: { name: listName, strict: true, schema } },
    ...settings.requestFields,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: JSON.stringify(input) },
    ],
  });
  return JSON.stringify(Object.fromEntries(fields.filter(([, value]) => value !== null)));
}

async function readLimitedText({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.byteLength;
    if (byteCount > MAX_RESPONSE_BYTES)
      throw new RunError('unusable', `The response exceeds ${MAX_RESPONSE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** Retry-After holds seconds or an HTTP date. */
function getRetryDelayMs(headers: Headers): number {
  const retryAfter = headers.get('retry-after');
  if (retryAfter === null) return DEFAULT_RETRY_DELAY_MS;
  const isSeconds = /^[\d.]+$/.test(retryAfter);
  return Math.max(0, isSeconds ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now());
}

/** Returns the text of a successful response. Repeats the request once if the provider is busy. */
async function sendRequest(
  settings: ProviderSettings,
  body: string,
  signal: AbortSignal,
  canRetry = true,
): Promise<string> {
  const response = await fetch(settings.url, {
    method: 'POST',
    signal,
    // A CV goes to the address that the operator set, and nowhere else.
    redirect: 'manual',
    headers: { authorization: `Bearer ${settings.apiKey}`, 'content-type': 'application/json' },
    body,
  });
  const text = await readLimitedText(response);
  const error = findProviderError(response.status, text);
  if (!error) return text;

  const delayMs = getRetryDelayMs(response.headers);
  const shouldRetry = canRetry && error.failure === 'modelBusy' && delayMs <= MAX_RETRY_DELAY_MS;
  if (!shouldRetry) throw error;
  await sleep(delayMs, undefined, { signal });
  return sendRequest(settings, body, signal, false);
}

/** Creates a client for any model that is served over the chat-completions protocol. */
export function createChatCompletionsModel(settings: ProviderSettings): AiModel {
  return {
    async answer(input, signal) {
      const body = createRequestBody(settings, input);
      const text = await sendRequest(settings, body, signal).catch((error: unknown) => {
        if (error instanceof RunError) throw error;
        throw signal.aborted
          ? new RunError('timeout')
          : new RunError('modelError', 'The connection to the provider failed');
      });
      return parseCompletion(text, PROMPTS[input.task].listName);
    },
  };
}
