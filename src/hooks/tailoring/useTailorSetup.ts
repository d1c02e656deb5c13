import { router } from 'expo-router';
import { useState } from 'react';
import { tailoredCopyChanges } from '../../domain/cv/tailoredCopy';
import { planBarrier, type PlanAllowance } from '../../domain/plan/allowance';
import { allLoaded } from '../../domain/records/loadables';
import { MAIN, shelves } from '../../domain/records/shelves';
import { tailorSources, type TailorSource } from '../../domain/tailoring/sources';
import { newId } from '../../services/device/newId';
import { localPaper } from '../../services/locale/localPaper';
import type { Account } from '../../types/account.types';
import { TAILOR_MODES, type TailorMode } from '../../types/ai.types';
import type { Application } from '../../types/application.types';
import type { Cv } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import type { Loadable } from '../../types/records.types';
import { useAccount } from '../useAccount';
import { useRecord, useRecords } from '../useRecords';
import { useSave, type Saver } from '../useSave';
import { useAllowance } from './useAllowance';
import { useTailorRuns } from './useTailorRuns';

export type TailorMethod = TailorMode | 'hand';

export interface SetupRecords {
  application: Application;
  cvs: Cv[];
  evidence: Evidence[];
  profile: Profile | undefined;
  account: Account | undefined;
  allowance: PlanAllowance | undefined;
}

interface TailorSetup extends Omit<Saver, 'save'> {
  sources: TailorSource[];
  /** Absent when there is neither a CV nor evidence. */
  source: TailorSource | undefined;
  chooseSource: (value: string) => void;
  method: TailorMethod;
  chooseMethod: (method: TailorMethod) => void;
  /** Only consent stands between the user and a run. */
  needsConsent: boolean;
  begin: () => void;
}

export function useSetupRecords(applicationId: string): Loadable<SetupRecords | undefined> {
  const loaded = allLoaded({
    application: useRecord(shelves.applications, applicationId),
    cvs: useRecords(shelves.cvs),
    evidence: useRecords(shelves.evidence),
    profile: useRecord(shelves.profile, MAIN),
    account: useAccount(),
    allowance: useAllowance(),
  });
  if (loaded.state !== 'ready') return loaded;
  const { application } = loaded.value;
  return { state: 'ready', value: application && { ...loaded.value, application } };
}

export function useTailorSetup({ account, allowance, ...records }: SetupRecords): TailorSetup {
  const { application, cvs, evidence } = records;
  const [copyId] = useState(newId);
  const [chosenSource, chooseSource] = useState(`cv:${application.cvId}`);
  const [chosenMethod, chooseMethod] = useState<TailorMethod>();
  const { save, ...saver } = useSave();

  const sources = tailorSources(application, cvs, evidence.length);
  const source = sources.find(({ value }) => value === chosenSource) ?? sources[0];
  const cvId = source?.cv?.kind === 'tailored' ? source.cv.id : copyId;
  const { start } = useTailorRuns(cvId);

  const modes = TAILOR_MODES.filter((mode) => !planBarrier(allowance, mode));
  const wanted = chosenMethod ?? (account?.aiConsent ? modes[0] : 'hand');
  const method = modes.find((mode) => mode === wanted) ?? 'hand';

  const proceed = (): void => {
    if (method !== 'hand') start(method);
    router.replace(method === 'hand' ? `/cvs/${cvId}` : `/cvs/${cvId}/review`);
  };

  return {
    ...saver,
    sources,
    source,
    chooseSource,
    method,
    chooseMethod,
    needsConsent: modes.length > 0 && source !== undefined && !account?.aiConsent,
    begin: () => {
      if (cvs.some(({ id }) => id === cvId)) return proceed();
      void save(
        tailoredCopyChanges({ ...records, id: cvId, base: source?.cv, paper: localPaper() }),
        proceed,
      );
    },
  };
}
