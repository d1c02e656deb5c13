import type { Application, Note, Posting, StatusEvent } from '@/types/application.types';
import type { FormAnswers } from '@/types/formAnswer.types';
import type { Letter } from '@/types/letter.types';
import type { Change } from '@/types/records.types';

/** Something that a row says and its stored application does not. */
export interface Difference {
  /** Unique within a row. */
  key: string;
  label: string;
  /** Absent where the row only adds. */
  before?: string;
  after: string;
  /** False where accepting would overwrite something that the user may have entered since. */
  isSuggested: boolean;
  fields?: Partial<Application>;
  /** The writes to the application's own collections. */
  buildChanges?: (importTime: Date) => Change[];
}

/** The records under an application, which are read only for the rows that need comparing. */
export interface StoredDetails {
  notes?: Note[];
  posting?: Posting[];
  events?: StatusEvent[];
  letter?: Letter[];
  formAnswers?: FormAnswers[];
}
