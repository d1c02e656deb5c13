import type * as firestoreRequests from './firestoreRequests';

export function loadFirestoreRequests(): Promise<typeof firestoreRequests> {
  return import('./firestoreRequests');
}
