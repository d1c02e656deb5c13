import type { LaunchOptions } from '@playwright/test';
import { chromiumPath } from '../launch/prerequisites';

/** The installed Chromium, able to reach this machine and nothing else. */
export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: chromiumPath(),
    args: [
      '--disable-quic',
      '--disable-gpu',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
