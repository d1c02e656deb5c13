import { memo, useState, type ReactElement } from 'react';
import { getValidationError } from '@/domain/cv/limits';
import type { EditSettings } from '@/hooks/cv/useCvEditor';
import { cvSchema } from '@/types/cv.types';
import { Input } from '../../forms/Input';
import { Panel } from '../../layout/Panel';

interface Props {
  name: string;
  editSettings: EditSettings;
  readOnly: boolean;
}

export const NamePanel = memo(function NamePanel({
  name,
  editSettings,
  readOnly,
}: Props): ReactElement {
  // `name` is stored trimmed, so the input keeps its own text to preserve a trailing space.
  const [inputText, setInputText] = useState(name);
  return (
    <Panel>
      <Input
        label="CV name"
        hint="Recruiters see this as the file’s name."
        value={inputText.trim() === name ? inputText : name}
        error={getValidationError(cvSchema.entries.name, name)}
        readOnly={readOnly}
        lines={1}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        onChangeText={(text) => {
          const singleLine = text.replace(/\n$/, '').replace(/\n/g, ' ');
          setInputText(singleLine);
          editSettings({ name: singleLine.trim() }, 'name');
        }}
      />
    </Panel>
  );
});
