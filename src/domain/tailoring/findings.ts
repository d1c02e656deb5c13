import { DROPPED_KINDS, type DroppedKind, type Finding } from '../../types/guard.types';

export type DroppedFinding = Finding & { kind: DroppedKind };
export type Warning = Finding & { kind: Exclude<Finding['kind'], DroppedKind | 'word'> };

export function isDropped(finding: Finding): finding is DroppedFinding {
  return DROPPED_KINDS.some((kind) => kind === finding.kind);
}

export function isWarning(finding: Finding): finding is Warning {
  return finding.kind !== 'word' && !isDropped(finding);
}
