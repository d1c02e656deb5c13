import { router } from 'expo-router';
import type { Evidence, EvidenceKind } from '../../types/evidence.types';

export function openEvidence({ id }: Evidence): void {
  router.push(`/evidence/${id}`);
}

/** Without a kind, the form asks for one. */
export function addEvidence(
  params: { kind?: EvidenceKind; requirement?: string; applicationId?: string; name?: string } = {},
): void {
  router.push({ pathname: '/evidence/new', params });
}
