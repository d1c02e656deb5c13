import type { UseFormReturn } from 'react-hook-form';
import type { EditorResult, EditorValues } from '@/domain/applications/editorForm';

export interface RoleFormProps {
  form: UseFormReturn<EditorValues, unknown, EditorResult>;
}
