import type { FitRow } from '../../domain/fit/assessFit';
import { allLoaded } from '../../domain/records/loadables';
import type { Application } from '../../types/application.types';
import type { DocumentSettings } from '../../types/documentSettings.types';
import type { Loadable } from '../../types/records.types';
import { useApplication } from '../applications/useApplication';
import { useCareer, type Career } from '../cv/useCareer';
import { useFitAnswers } from '../fit/useFitAnswers';
import { useFitRows } from '../fit/useFitRows';
import { useInheritedSettings } from './useInheritedSettings';

/** What a letter or a form answer is written from. */
export interface WritingContext {
  application: Application;
  career: Career;
  rows: FitRow[];
  inheritedSettings: DocumentSettings;
}

/** Once ready, `undefined` means that there is no such application. */
export function useWritingContext(applicationId: string): Loadable<WritingContext | undefined> {
  const applicationState = useApplication(applicationId);
  const careerState = useCareer();
  const loaded = allLoaded({
    application: applicationState,
    career: careerState,
    inheritedSettings: useInheritedSettings(applicationState.value),
  });
  const rows = useFitRows(loaded.value?.application, careerState.value?.evidence ?? []);
  // A draft that was written before the answers arrived would ignore what is confirmed.
  const areAnswersLoading = useFitAnswers().state === 'loading';

  if (loaded.state !== 'ready') return loaded;
  if (areAnswersLoading) return { state: 'loading' };
  const { application, ...context } = loaded.value;
  return { state: 'ready', value: application && { ...context, application, rows } };
}
