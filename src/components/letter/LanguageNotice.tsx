import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LANGUAGE_TABLE } from '../../domain/documents/languages';
import type { LetterEditorState } from '../../hooks/letter/useLetterEditor';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';

/** Offers the CV's language to a letter that was written in another. */
export function LanguageNotice({ editor }: { editor: LetterEditorState }): ReactElement | null {
  const { autosave, snapshot, inheritedLanguage, setSettings } = editor;
  const { settings } = snapshot;
  if (autosave.value.settings || settings.language === inheritedLanguage) return null;
  return (
    <Notice
      tone="warning"
      title={`Switch this letter to ${LANGUAGE_TABLE[inheritedLanguage].label}?`}
      action={
        <View style={arrange.row}>
          <Button compact disabled={autosave.readOnly} onPress={() => setSettings(settings)}>
            Leave it
          </Button>
          <Button compact disabled={autosave.readOnly} onPress={() => setSettings(undefined)}>
            Switch
          </Button>
        </View>
      }
    >
      {`Its date and standard wording are in ${LANGUAGE_TABLE[settings.language].label}. Your own words are not translated.`}
    </Notice>
  );
}
