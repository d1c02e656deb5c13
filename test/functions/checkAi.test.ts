import { afterEach, expect, it, vi } from 'vitest';
import { runCommand } from '../../functions/scripts/operatorCommands';
import { createCompletion, startModelServer } from './modelServer';

const ANSWERS = {
  guided: {
    sections: [
      { ref: 's1', body: 'CIPS qualified buyer who keeps shelves full.' },
      { ref: 's2', body: '• Led the move to a new stock system' },
    ],
  },
  light: { sections: [] },
  letter: { sections: [] },
  assess: { hints: [{ ref: 'r1', hint: 'Say what the contracts covered.', support: [] }] },
};

async function runCheck(respond) {
  const { variables } = await startModelServer(respond);
  for (const [name, value] of Object.entries(variables)) vi.stubEnv(name, value);
  return runCommand(['check-ai'], vi.fn());
}

afterEach(() => vi.unstubAllEnvs());

it('reports each prompt with what the guard found', async () => {
  const report = await runCheck((response, requests) => {
    const { task } = JSON.parse(requests.at(-1).body.messages[1].content);
    response.end(createCompletion(JSON.stringify(ANSWERS[task])));
  });
  expect(report.match(/^\w+(?=: [\d.]+ s)/gm)).toEqual(['guided', 'light', 'assess', 'letter']);
  expect(report).toContain('warned: A bigger part than you wrote: “Led”');
  expect(report).toContain('dropped: the AI wrote “CIPS”');
  expect(report).toContain('Say what the contracts covered.');
});

it('fails with the provider’s error code and advice on the response format', async () => {
  const check = runCheck((response) =>
    response.writeHead(400).end('{"error":{"code":"unsupported_value"}}'),
  );
  await expect(check).rejects.toThrow(/unsupported_value.*AI_REQUEST_FIELDS/s);
});

it('names the missing variables', async () => {
  for (const name of ['AI_BASE_URL', 'AI_MODEL', 'AI_API_KEY']) vi.stubEnv(name, undefined);
  await expect(runCommand(['check-ai'], vi.fn())).rejects.toThrow(
    'Missing or invalid: AI_BASE_URL, AI_MODEL, AI_API_KEY',
  );
});
