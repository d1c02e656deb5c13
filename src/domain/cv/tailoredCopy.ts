import * as v from 'valibot';
import type { Application } from '../../types/application.types';
import { cvSchema, type Cv } from '../../types/cv.types';
import type { DocumentSettings } from '../../types/documentSettings.types';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import type { Change } from '../../types/records.types';
import { createRecord, insertRecord, updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { buildSections } from './buildSections';
import { getDefaultCvName, findUnusedName } from './names';

interface TailoredCopyOrder {
  /** For the new CV. */
  id: string;
  application: Application;
  /** The CV to copy. Without one, the copy is built from all the evidence. */
  base?: Cv;
  cvs: readonly Pick<Cv, 'name'>[];
  /** The application's tailored CVs so far. */
  replacedCvs?: readonly Cv[];
  profile: Profile | undefined;
  evidence: readonly Evidence[];
  /** Used where there is no base CV to take them from. */
  defaultSettings: DocumentSettings;
}

/** Makes an application's tailored CV, or throws if it is too big. An earlier one is unlinked. */
export function buildTailoredCopyChanges(order: TailoredCopyOrder): Change[] {
  const {
    id,
    application,
    base,
    cvs,
    replacedCvs = [],
    profile,
    evidence,
    defaultSettings,
  } = order;
  const copy: Cv = createRecord(id, {
    name: findUnusedName(getDefaultCvName(profile, application), cvs),
    kind: 'tailored',
    applicationId: application.id,
    settings: base?.settings ?? defaultSettings,
    headline: base?.headline,
    dismissedWarnings: base?.dismissedWarnings,
    sections: base?.sections ?? buildSections(profile, evidence, defaultSettings.language),
  });
  return [
    insertRecord(collections.cvs, v.parse(cvSchema, copy)),
    updateRecord(collections.applications, application, { cvId: id }),
    ...replacedCvs.map((cv) => updateRecord(collections.cvs, cv, { applicationId: undefined })),
  ];
}
