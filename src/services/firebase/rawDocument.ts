import type { RawDocument } from '../../types/database.types';

interface Snapshot {
  id: string;
  data: () => { syncedAt?: { toMillis?: () => number } } | undefined;
}

export function toRawDocument(snapshot: Snapshot): RawDocument {
  const { syncedAt, ...fields } = snapshot.data() ?? {};
  return { id: snapshot.id, fields, syncedAt: syncedAt?.toMillis?.() };
}
