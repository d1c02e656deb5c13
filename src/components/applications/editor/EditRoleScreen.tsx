import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useApplication } from '@/hooks/applications/useApplication';
import { usePosting } from '@/hooks/applications/useApplicationRecords';
import { useRoleEditor } from '@/hooks/applications/useRoleEditor';
import { notify } from '@/hooks/feedback';
import { goBack } from '@/hooks/navigation';
import type { Application, Posting } from '@/types/application.types';
import { FormScreen } from '../../forms/FormScreen';
import { RecordScreen } from '../../layout/RecordScreen';
import { LabelFields } from '../labels/LabelFields';
import { AdvertBox } from './AdvertBox';
import { DetailFields } from './DetailFields';
import { RoleFields } from './RoleFields';

const TITLE = 'Edit application';

export function EditRoleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const application = useApplication(id);
  const posting = usePosting(application.value?.id);
  return (
    <RecordScreen
      from={posting.state === 'ready' ? application : posting}
      title={TITLE}
      noun="application"
      back="/applications"
    >
      {(loaded) => <EditRoleForm key={id} application={loaded} posting={posting.value} />}
    </RecordScreen>
  );
}

function EditRoleForm({
  application,
  posting,
}: {
  application: Application;
  posting?: Posting;
}): ReactElement {
  const back = `/applications/${application.id}` as const;
  const editor = useRoleEditor(application, posting, () => {
    goBack(back);
    notify('Application saved.');
  });
  const { form, reader } = editor;
  return (
    <FormScreen title={TITLE} back={back} editor={editor}>
      <RoleFields form={form} reader={reader} onSubmit={editor.submit} />
      <AdvertBox title="The posting" form={form} reader={reader} />
      <DetailFields form={form} reader={reader} />
      <LabelFields control={form.control} />
    </FormScreen>
  );
}
