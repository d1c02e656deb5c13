import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { chatCompletionsModel } from '../../functions/src/ai/model/chatCompletionsModel';

export function completion(content, { finish_reason = 'stop', refusal = null } = {}) {
  return JSON.stringify({
    choices: [{ index: 0, finish_reason, message: { role: 'assistant', content, refusal } }],
  });
}

/** The real client, talking to a loopback server that answers as the test says. */
export async function modelServedBy(respond) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1/`;
  return {
    requests,
    model: chatCompletionsModel({ baseUrl, modelName: 'a-model', apiKey: 'a-key\n' }),
  };
}
