import {
  createCvSnapshot,
  createLetterSnapshot,
  createStatementSnapshot,
} from '../../domain/documents/snapshots';
import { findFormAnswer } from '../../domain/formAnswers/answerChanges';
import { allLoaded } from '../../domain/records/loadables';
import type { Application } from '../../types/application.types';
import { STATEMENT_ID } from '../../types/formAnswer.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import type { Loadable } from '../../types/records.types';
import { useCv } from '../cv/useCv';
import { useProfile } from '../evidence/useEvidence';
import { useFormAnswers } from '../formAnswers/useFormAnswers';
import { useInheritedSettings } from '../letter/useInheritedSettings';
import { useLetter } from '../letter/useLetter';

/**
 * Loads the application's current document of the same kind as `snapshot`. The value is
 * `undefined` if the application no longer has one.
 */
export function useCurrentSnapshot(
  application: Application,
  snapshot: DocumentSnapshot,
): Loadable<DocumentSnapshot | undefined> {
  const { kind } = snapshot;
  const records = allLoaded({
    profile: useProfile(),
    cv: useCv(kind === 'cv' ? application.cvId : undefined),
    letter: useLetter(kind === 'letter' ? application.id : undefined),
    formAnswers: useFormAnswers(kind === 'statement' ? application.id : undefined),
    inheritedSettings: useInheritedSettings(kind === 'cv' ? undefined : application),
  });
  if (records.state !== 'ready') return records;

  const { profile, cv, letter, formAnswers, inheritedSettings } = records.value;
  if (kind === 'cv') return { state: 'ready', value: cv && createCvSnapshot(cv, profile) };

  const context = { application, profile, inheritedSettings, date: snapshot.date };
  if (kind === 'letter')
    return { state: 'ready', value: letter && createLetterSnapshot(letter, context) };
  const statement = findFormAnswer(formAnswers, STATEMENT_ID);
  return { state: 'ready', value: statement && createStatementSnapshot(statement, context) };
}
