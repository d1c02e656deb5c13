import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createChatCompletionsModel } from '../../functions/src/ai/model/chatCompletionsModel';
import { parseProviderSettings } from '../../functions/src/ai/model/providerSettings';

export function createCompletion(content, { finish_reason = 'stop', ...message } = {}) {
  return JSON.stringify({
    choices: [{ index: 0, finish_reason, message: { role: 'assistant', content, ...message } }],
  });
}

/** Starts a loopback server that calls `respond(response, requests)`, and the real client for it. */
export async function startModelServer(respond, { path = '/v1/', ...overrides } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await json(request) });
    respond(response, requests);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const variables = {
    AI_BASE_URL: `http://127.0.0.1:${server.address().port}${path}`,
    AI_MODEL: 'a-model',
    AI_API_KEY: 'a-key\n',
    ...overrides,
  };
  const model = createChatCompletionsModel(parseProviderSettings(variables));
  return { requests, variables, model };
}
