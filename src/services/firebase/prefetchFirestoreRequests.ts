/** Downloads the Lite SDK, which reads the first list, before `createDatabase` needs it. */
export async function prefetchFirestoreRequests(): Promise<void> {
  await import('./firestoreRequests');
}
