import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { buildSections } from '../../domain/cv/buildSections';
import { getSizeError } from '../../domain/cv/limits';
import { buildTailoredCopyChanges } from '../../domain/cv/tailoredCopy';
import type { PlanAllowance } from '../../domain/plan/allowance';
import { collections } from '../../domain/records/collections';
import { allLoaded } from '../../domain/records/loadables';
import {
  canUseAiTailoring,
  getModeAvailability,
  resolveMethod,
  type ModeAvailability,
  type TailorMethod,
} from '../../domain/tailoring/methods';
import {
  createEvidenceSource,
  findTailoredCv,
  listCvSources,
  type TailorSource,
} from '../../domain/tailoring/sources';
import { newId } from '../../services/device/newId';
import { getLocalSettings } from '../../services/locale/localSettings';
import { readRecord } from '../../sync/records';
import type { Account } from '../../types/account.types';
import type { AiFailure, TailorMode } from '../../types/ai.types';
import type { Application } from '../../types/application.types';
import type { CvSummary } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import type { Change, Loadable } from '../../types/records.types';
import type { TailorRun } from '../../types/tailoring.types';
import { useApplication } from '../applications/useApplication';
import { useCvSummaries } from '../cv/useCvSummaries';
import { useEvidence, useProfile } from '../evidence/useEvidence';
import { useAccount } from '../useAccount';
import { useSave, type Saver } from '../useSave';
import { useWindowClass } from '../useWindowClass';
import { useAllowance } from './useAllowance';
import { useApplicationRuns } from './useApplicationRuns';
import { useTailorRuns } from './useTailorRuns';

export interface SetupRecords {
  application: Application;
  cvs: CvSummary[];
  evidence: Evidence[];
  profile: Profile | undefined;
  account: Account | undefined;
  allowance: PlanAllowance | undefined;
}

interface TailorSetup extends Omit<Saver, 'save'> {
  sources: TailorSource[];
  source: TailorSource;
  /** The application's own tailored CV. */
  linkedCv: CvSummary | undefined;
  selectSource: (value: string) => void;
  /** The selected source is the evidence, and the account has none. */
  isSourceEmpty: boolean;
  /** Set if the selected source is the evidence and it exceeds the limits of one CV. */
  sizeError: string | undefined;
  modes: ModeAvailability[];
  method: TailorMethod;
  selectMethod: (method: TailorMethod) => void;
  /** The plan allows a run, and consent is off. */
  needsConsent: boolean;
  /** A run for this application. No other tailoring can start until it ends. */
  pendingRun: TailorRun | undefined;
  failure: AiFailure | undefined;
  /** Opens the editor on a tailored CV, which it creates if needed, or starts a run. */
  startTailoring: () => void;
}

export function useSetupRecords(applicationId: string): Loadable<SetupRecords | undefined> {
  const loaded = allLoaded({
    application: useApplication(applicationId),
    cvs: useCvSummaries(),
    evidence: useEvidence(),
    profile: useProfile(),
    account: useAccount(),
    allowance: useAllowance(),
  });
  if (loaded.state !== 'ready') return loaded;
  const { application } = loaded.value;
  return { state: 'ready', value: application && { ...loaded.value, application } };
}

export function useTailorSetup({ account, allowance, ...records }: SetupRecords): TailorSetup {
  const { application, cvs, evidence, profile } = records;
  const [copyId] = useState(newId);
  const [selectedSource, selectSource] = useState(`cv:${application.cvId}`);
  const parameters = useLocalSearchParams<{ method?: 'manual' }>();
  const [selectedMethod, selectMethod] = useState<TailorMethod | undefined>(parameters.method);
  const { save, ...saver } = useSave();

  const cvSources = listCvSources(application.id, cvs);
  const evidenceSource = createEvidenceSource(evidence.length);
  const sources = [...cvSources, evidenceSource];
  const source =
    sources.find(({ value }) => value === selectedSource) ?? cvSources[0] ?? evidenceSource;
  const isSourceEmpty = source === evidenceSource && evidence.length === 0;
  const linkedCv = findTailoredCv(application.id, cvs);
  const cvId = linkedCv && source.cv === linkedCv ? linkedCv.id : copyId;
  const { startRun } = useTailorRuns(cvId);
  const { pendingRun, failure, deleteFailedRuns } = useApplicationRuns(application.id);

  const hasConsent = account?.aiConsent === true;
  const modes = getModeAvailability(allowance, isSourceEmpty);
  const method = resolveMethod(modes, selectedMethod, hasConsent);

  // The ticks are in the text pane, so the role's pane opens only where it stands beside that.
  const { twoPanes } = useWindowClass();
  const openTailoredCv = (): void =>
    router.replace(`/cvs/${cvId}?view=${twoPanes ? 'role' : 'text'}`);

  // The server creates a new CV together with its suggestions, so a failed run changes nothing.
  const requestSuggestions = (mode: TailorMode): void => {
    const copy = {
      applicationId: application.id,
      sourceCvId: source.cv?.id,
      defaultSettings: getLocalSettings(),
    };
    startRun({ action: 'tailor', runId: newId(), cvId, mode, ...(cvId === copyId && { copy }) });
    router.replace(`/cvs/${cvId}/review`);
  };

  const startTailoring = (): void => {
    deleteFailedRuns();
    if (method !== 'manual') return requestSuggestions(method);
    if (cvs.some(({ id }) => id === cvId)) return openTailoredCv();
    const readChanges = async (): Promise<Change[]> => {
      const linkedCvs = cvs.filter(({ applicationId }) => applicationId === application.id);
      const [base, ...replacedCvs] = await Promise.all(
        [source.cv, ...linkedCvs].map(async (cv) => cv && readRecord(collections.cvs, cv.id)),
      );
      return buildTailoredCopyChanges({
        ...records,
        id: cvId,
        base,
        replacedCvs: replacedCvs.filter((cv) => cv !== undefined),
        defaultSettings: getLocalSettings(),
      });
    };
    void save(readChanges, { onSaved: openTailoredCv });
  };

  return {
    ...saver,
    sources,
    source,
    linkedCv,
    selectSource,
    isSourceEmpty,
    sizeError: source.cv ? undefined : getSizeError(buildSections(profile, evidence)),
    modes,
    method,
    selectMethod,
    needsConsent: !hasConsent && canUseAiTailoring(allowance),
    pendingRun,
    failure,
    startTailoring,
  };
}
