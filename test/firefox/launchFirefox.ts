import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { launch, type Browser } from 'puppeteer-core';
import { findFirefoxPath } from '../../dev/launch/prerequisites';
import { LOOPBACK } from '../../dev/stack';
import { STEP_TIMEOUT_MS } from './userActions';

const MANUAL_PROXY = 1;
const CUSTOM_DOWNLOAD_DIRECTORY = 2;

/** Puppeteer's own preferences turn off updates, telemetry and Safe Browsing. */
const NO_BACKGROUND_TRAFFIC = {
  'app.normandy.enabled': false,
  'browser.region.network.url': '',
  'browser.region.update.enabled': false,
  'browser.topsites.contile.enabled': false,
  'dom.push.connection.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disabled': true,
};

/** Launches the installed Firefox, able to reach loopback addresses and nothing else. */
export async function launchFirefox(downloadDirectory: string): Promise<Browser> {
  // Firefox bypasses a proxy for loopback, so this one receives, and drops, every other request.
  const proxy = createServer((socket) => socket.destroy()).unref();
  await once(proxy.listen(0, LOOPBACK), 'listening');
  const { port } = proxy.address() as AddressInfo;

  const browser = await launch({
    browser: 'firefox',
    executablePath: findFirefoxPath(),
    timeout: STEP_TIMEOUT_MS,
    defaultViewport: { width: 1280, height: 800 },
    // Without it, a release build ignores the preference that turns Remote Settings off.
    env: { ...process.env, MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' },
    extraPrefsFirefox: {
      ...NO_BACKGROUND_TRAFFIC,
      'network.proxy.type': MANUAL_PROXY,
      'network.proxy.http': LOOPBACK,
      'network.proxy.http_port': port,
      'network.proxy.ssl': LOOPBACK,
      'network.proxy.ssl_port': port,
      'network.proxy.allow_bypass': false,
      'network.proxy.failover_direct': false,
      'browser.download.folderList': CUSTOM_DOWNLOAD_DIRECTORY,
      'browser.download.dir': downloadDirectory,
      'browser.download.alwaysOpenPanel': false,
      // Otherwise a downloaded PDF opens in a new tab, which takes the focus.
      'pdfjs.disabled': true,
      'intl.accept_languages': 'en-GB',
    },
  });
  browser.once('disconnected', () => proxy.close());
  return browser;
}
