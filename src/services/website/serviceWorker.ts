// The worker is written by scripts/writeServiceWorker.ts.

/** Undefined on plain HTTP and in some private windows, where the site works only online. */
const container: ServiceWorkerContainer | undefined = navigator.serviceWorker;

/** On the first visit, this downloads the whole app. */
export async function registerServiceWorker(): Promise<void> {
  await container?.register('/sw.js');
}

/** Starts the download of a newer release, if the host has one. */
export async function updateServiceWorker(): Promise<void> {
  const registration = await container?.getRegistration();
  await registration?.update();
}

/** Calls `onActivation` whenever a newly cached release starts to serve this tab's requests. */
export function watchActivation(onActivation: () => void, signal: AbortSignal): void {
  container?.addEventListener('controllerchange', onActivation, { signal });
}
