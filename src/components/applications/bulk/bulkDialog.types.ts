import type { Application } from '@/types/application.types';

export interface BulkDialogProps {
  applications: readonly Application[];
  onSaved: () => void;
  onClose: () => void;
}
