import type { ComponentProps, ReactElement } from 'react';
import type { AutosaveControls } from '../../hooks/autosave/useAutosave';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { ExportBar } from '../documents/ExportBar';
import { Screen, type ScreenProps } from '../layout/Screen';
import { SaveProblem } from './SaveProblem';
import { SaveState } from './SaveState';

interface Props extends Pick<ScreenProps, 'title' | 'subtitle' | 'back' | 'children'> {
  autosave: AutosaveControls;
  exportOptions: Pick<
    ComponentProps<typeof ExportBar>,
    'snapshot' | 'cv' | 'applicationId' | 'check'
  >;
}

/** The screen of an autosaved document: save status, undo, save errors and the export bar. */
export function DocumentEditorScreen({
  autosave,
  exportOptions,
  ...screenProps
}: Props): ReactElement {
  const isKeyboardVisible = useKeyboardVisible();
  const hasSaveProblem = autosave.status !== 'saved' && autosave.status !== 'saving';

  return (
    <Screen
      {...screenProps}
      width="full"
      scroll={false}
      actions={<SaveState autosave={autosave} />}
      banner={hasSaveProblem && <SaveProblem autosave={autosave} />}
      footer={<ExportBar {...exportOptions} beforeExport={autosave.flush} />}
      footerHidden={isKeyboardVisible}
    />
  );
}
