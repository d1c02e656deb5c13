import { useMemo } from 'react';
import { assessFit, type FitRow } from '../../domain/fit/assessFit';
import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';

export function useFitRows({ requirements }: Application, evidence: readonly Evidence[]): FitRow[] {
  return useMemo(() => assessFit(requirements, evidence), [requirements, evidence]);
}
