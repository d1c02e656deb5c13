import type { DocumentSettings } from '@/types/documentSettings.types';
import type { DocumentSnapshot } from '@/types/snapshot.types';

export interface SettingsPanelProps {
  snapshot: DocumentSnapshot;
  onChange: (changes: Partial<DocumentSettings>) => void;
  disabled: boolean;
}
