import type { UseFormReturn } from 'react-hook-form';
import type { EvidenceEntry, EvidenceForm } from '../../domain/evidence/evidenceForm';
import type { Evidence } from '../../types/evidence.types';

/** What the inputs of any kind of evidence are given. */
export interface InputsProps {
  form: UseFormReturn<EvidenceForm, unknown, EvidenceEntry>;
  evidence: readonly Evidence[];
  /** The stored item, unless the form adds one. */
  item?: Evidence;
}
