import type { ReactElement } from 'react';
import type { AutosaveControls } from '../../hooks/autosave/useAutosave';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { Screen, type ScreenProps } from '../layout/Screen';
import { SaveProblem } from './SaveProblem';
import { SaveState } from './SaveState';

interface Props extends Pick<ScreenProps, 'title' | 'subtitle' | 'back' | 'footer' | 'children'> {
  autosave: AutosaveControls;
}

/** The screen of an autosaved text: save status, undo and save errors. */
export function AutosaveScreen({ autosave, ...screenProps }: Props): ReactElement {
  const isKeyboardVisible = useKeyboardVisible();
  const hasSaveProblem = autosave.status !== 'saved' && autosave.status !== 'saving';

  return (
    <Screen
      {...screenProps}
      width="full"
      scroll={false}
      actions={<SaveState autosave={autosave} />}
      banner={hasSaveProblem && <SaveProblem autosave={autosave} />}
      footerHidden={isKeyboardVisible}
    />
  );
}
