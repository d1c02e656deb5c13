import * as v from 'valibot';

const settingsSchema = v.object({
  AI_BASE_URL: v.pipe(v.string(), v.trim(), v.url()),
  AI_MODEL: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  AI_API_KEY: v.pipe(v.string(), v.trim()),
  AI_REQUEST_FIELDS: v.optional(
    v.pipe(v.string(), v.startsWith('{'), v.parseJson(), v.record(v.string(), v.unknown())),
    '{}',
  ),
});

export interface ProviderSettings {
  /** The chat-completions endpoint, with any query that `AI_BASE_URL` has. */
  url: URL;
  modelName: string;
  apiKey: string;
  /** Merged into each request's body. A null value removes the field. */
  requestFields: Record<string, unknown>;
}

/** Throws an error that names each invalid variable, but never its value. */
export function parseProviderSettings(variables: Record<string, unknown>): ProviderSettings {
  const result = v.safeParse(settingsSchema, variables, { abortPipeEarly: true });
  if (!result.success)
    throw new Error(
      `Missing or invalid: ${result.issues.map((issue) => v.getDotPath(issue)).join(', ')}`,
    );
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY, AI_REQUEST_FIELDS } = result.output;
  const url = new URL(AI_BASE_URL);
  url.pathname = `${url.pathname.replace(/\/+$/, '')}/chat/completions`;
  return { url, modelName: AI_MODEL, apiKey: AI_API_KEY, requestFields: AI_REQUEST_FIELDS };
}
