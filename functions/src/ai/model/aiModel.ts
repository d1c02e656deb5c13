import type { AiFailure, TailorMode } from '@/types/ai.types';
import type { CvSection } from '@/types/cv.types';
import type { EvidenceKind } from '@/types/evidence.types';
import type { Coverage } from '@/types/fit.types';

export interface RoleInput {
  title: string;
  employer: string;
  /** Essentials first, without those that the user marked as not applying. */
  requirements: string[];
  posting: string;
}

export interface EvidenceInput {
  ref: string;
  kind: EvidenceKind;
  text: string;
  details?: string;
  summary?: string;
  /** For an achievement: the job in which it was made. */
  job?: string;
}

/** What is known about one requirement. */
export interface FitInput {
  requirement: string;
  /** `confirmed` and `gap` are the user's answers. `likely` is the app's own suggestion. */
  status: 'confirmed' | 'gap' | 'likely';
  /** The refs of the evidence that supports it. */
  support: string[];
}

export interface SectionInput {
  ref: string;
  kind: CvSection['kind'];
  title: string;
  body: string;
}

export interface TailorInput {
  /** For `letter`, each section is one paragraph of a cover letter. */
  task: TailorMode | 'letter';
  role: RoleInput;
  evidence: EvidenceInput[];
  fit: FitInput[];
  sections: SectionInput[];
}

export interface HintsInput {
  task: 'assess';
  role: Pick<RoleInput, 'title' | 'employer'>;
  evidence: EvidenceInput[];
  rows: { ref: string; requirement: string; coverage: Coverage }[];
}

/** All that leaves the server for the model. The consent sheet lists it, so change both together. */
export type ModelInput = TailorInput | HintsInput;

export interface AiModel {
  /** Resolves to the model's answer as parsed, unvalidated JSON. */
  answer: (input: ModelInput, signal: AbortSignal) => Promise<unknown>;
}

/** Ends a run without a charge. Its message is logged, so it never quotes a CV or an answer. */
export class RunError extends Error {
  constructor(
    readonly failure: AiFailure,
    message: string = failure,
  ) {
    super(message);
  }
}
