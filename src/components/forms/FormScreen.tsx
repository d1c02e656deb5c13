import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '../../hooks/navigation';
import type { EditorState } from '../../hooks/useEditor';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { Screen, type ScreenProps } from '../layout/Screen';
import { EditorNotices } from './EditorNotices';
import { SaveButton } from './SaveButton';

interface Props extends Omit<ScreenProps, 'footer'> {
  editor: EditorState;
  back: Href;
  saveLabel?: string;
  /** Another button beside Save. */
  secondary?: ReactNode;
}

/** A form with Save always in view. Back keeps what was typed as a draft; Cancel asks, and drops it. */
export function FormScreen({ editor, saveLabel, secondary, ...screen }: Props): ReactElement {
  return (
    <Screen
      {...screen}
      footer={
        <>
          <EditorNotices editor={editor} />
          <View style={arrange.actions}>
            <Button onPress={() => editor.cancel(() => goBack(screen.back))}>Cancel</Button>
            {secondary}
            <SaveButton editor={editor} label={saveLabel} />
          </View>
        </>
      }
    />
  );
}
