import { router } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';
import { buildSections } from '../../domain/cv/buildSections';
import { getSizeError } from '../../domain/cv/limits';
import { getDefaultCvName, findUnusedName } from '../../domain/cv/names';
import { createRecord, insertRecord } from '../../domain/records/changes';
import { collections } from '../../domain/records/collections';
import { getLocalSettings } from '../../services/locale/localSettings';
import { cvSchema, type Cv, type CvSection, type CvSummary } from '../../types/cv.types';
import type { Language } from '../../types/documentSettings.types';
import { createErrorCheck, type Timestamped } from '../../types/fields.types';
import { useEditor, type Editor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';
import type { Career } from './useCareer';

/** Holds what is left out, so that evidence added in the meantime starts ticked. */
type NewCv = Pick<Cv, 'name' | 'settings'> & { leftOut: string[] };

const DRAFT_KEY = 'cv:new';

export function useNewCv({ profile, evidence }: Career, cvs: readonly CvSummary[]): Editor<NewCv> {
  const newRecord = useNewRecord(DRAFT_KEY);
  const { id } = newRecord;
  const [earlierCvs] = useState(cvs);

  const buildSectionsWithout = (leftOut: string[], language?: Language): CvSection[] => {
    const excludedIds = new Set(leftOut);
    return buildSections(
      profile,
      evidence.filter((item) => !excludedIds.has(item.id)),
      language,
    );
  };
  const fitsOneCv = createErrorCheck((leftOut: string[]) =>
    getSizeError(buildSectionsWithout(leftOut)),
  );

  return useEditor({
    draftKey: DRAFT_KEY,
    schema: v.object({
      ...v.pick(cvSchema, ['name', 'settings']).entries,
      leftOut: v.pipe(v.array(v.string()), fitsOneCv),
    }),
    stored: {
      name: findUnusedName(getDefaultCvName(profile), earlierCvs),
      settings: getLocalSettings(),
      leftOut: [],
    },
    newRecord,
    toChanges: ({ leftOut, ...chosen }) => {
      const fields: Omit<Cv, keyof Timestamped> = {
        ...chosen,
        kind: 'base',
        sections: buildSectionsWithout(leftOut, chosen.settings.language),
      };
      return [insertRecord(collections.cvs, createRecord(id, fields))];
    },
    onSaved: () => router.replace(`/cvs/${id}`),
  });
}
