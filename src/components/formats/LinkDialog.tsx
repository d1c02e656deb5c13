import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { findLinkTarget, removeLink, setLink } from '../../domain/formats/formatCommands';
import { updateLine } from '../../domain/lines/lineCommands';
import type { LineEditor } from '../../hooks/lines/useLineEditor';
import { requiredText } from '../../types/fields.types';
import type { Line } from '../../types/line.types';
import { webLinkSchema } from '../../types/reach.types';
import { Button } from '../controls/Button';
import { KEYBOARDS } from '../forms/keyboards';
import { TextField } from '../forms/TextField';
import { Dialog } from '../overlays/Dialog';

interface Props {
  editor: LineEditor;
  sectionKey: string;
  line: Line;
  onClose: () => void;
}

const linkFormSchema = v.object({
  label: requiredText(500, 'Enter the words to show.'),
  url: webLinkSchema,
});

/** Links the selected words of `line`, or edits the link that the caret is in. */
export function LinkDialog({ editor, sectionKey, line, onClose }: Props): ReactElement {
  const [target] = useState(() => {
    const lineEnd = { start: line.text.length, end: line.text.length };
    return findLinkTarget(line, editor.focus.getSelection(line.id) ?? lineEnd);
  });
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(linkFormSchema),
    defaultValues: { label: line.text.slice(target.start, target.end), url: target.url ?? '' },
  });

  const editLine = (change: (current: Line) => Line): void => {
    editor.editLines(sectionKey, (lines) => ({ lines: updateLine(lines, line.id, change) }));
    onClose();
  };
  const saveLink = (): void =>
    void handleSubmit(({ label, url }) =>
      editLine((current) => setLink(current, target, label, url)),
    )();

  return (
    <Dialog
      title={target.url ? 'Edit link' : 'Add a link'}
      onDismiss={onClose}
      actions={
        <>
          {target.url && (
            <Button destructive onPress={() => editLine((current) => removeLink(current, target))}>
              Remove
            </Button>
          )}
          <Button onPress={onClose}>Cancel</Button>
          <Button mode="contained" onPress={saveLink}>
            Save
          </Button>
        </>
      }
    >
      <TextField control={control} name="label" label="Words to show" />
      <TextField
        control={control}
        name="url"
        label="Web address"
        hint="A printed page shows only the words. Write out an address that a reader must have."
        autoFocus
        onSubmitEditing={saveLink}
        {...KEYBOARDS.link}
      />
    </Dialog>
  );
}
