import type { AdvertReader, RoleForm } from '@/hooks/adverts/useAdvertReader';

export interface RoleFormProps {
  form: RoleForm;
}

export interface AdvertFormProps extends RoleFormProps {
  reader: AdvertReader;
}
