import type { ComponentProps, ReactElement } from 'react';
import { ExportBar } from '../documents/ExportBar';
import { AutosaveScreen } from './AutosaveScreen';

interface Props extends Omit<ComponentProps<typeof AutosaveScreen>, 'footer'> {
  exportOptions: Pick<
    ComponentProps<typeof ExportBar>,
    'snapshot' | 'cv' | 'applicationId' | 'check'
  >;
}

/** The screen of an autosaved document that can be exported. */
export function DocumentEditorScreen({ exportOptions, ...screenProps }: Props): ReactElement {
  return (
    <AutosaveScreen
      {...screenProps}
      footer={<ExportBar {...exportOptions} beforeExport={screenProps.autosave.flush} />}
    />
  );
}
