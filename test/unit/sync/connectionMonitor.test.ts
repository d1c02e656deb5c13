import { ConnectionMonitor } from '@/sync/engine/connectionMonitor';
import { expect, test } from 'vitest';

test('a request that times out leaves no callback behind', async () => {
  const monitor = new ConnectionMonitor({
    sendProbe: async () => undefined,
    onChange: () => undefined,
  });
  await expect(monitor.sendRequest(() => new Promise(() => undefined), 1)).rejects.toThrow();

  expect(monitor['rejectCallbacks'].size).toBe(0);
});
