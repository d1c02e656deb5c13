/** The `demo-` prefix keeps every Firebase tool and SDK away from real projects. */
export const PROJECT_ID = 'demo-meritfolio';
export const API_KEY = 'demo-key';
export const LOOPBACK = '127.0.0.1';

export const DEV_SITE_PORT = 8081;
export const TEST_SITE_PORT = 18_081;
export const BENCH_SITE_PORT = 28_081;

export type Ports = Record<
  | 'site'
  | 'auth'
  | 'firestore'
  | 'functions'
  | 'firestoreSocket'
  | 'hub'
  | 'logging'
  | 'eventarc'
  | 'tasks',
  number
>;

/** Every port follows from the site's, so several stacks can run at once from one build. */
export function portsFor(site: number): Ports {
  const shift = site - DEV_SITE_PORT;
  return {
    site,
    auth: 9099 + shift,
    firestore: 8080 + shift,
    functions: 5001 + shift,
    firestoreSocket: 9150 + shift,
    hub: 4400 + shift,
    logging: 4500 + shift,
    eventarc: 9299 + shift,
    tasks: 9499 + shift,
  };
}
