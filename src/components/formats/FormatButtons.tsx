import type { ReactElement } from 'react';
import type { LineAddress } from '../../domain/lines/applyTyping';
import { toggleLineEmphasis } from '../../hooks/lines/toggleLineEmphasis';
import type { LineEditor } from '../../hooks/lines/useLineEditor';
import { IconButton } from '../controls/IconButton';

interface Props {
  editor: LineEditor;
  /** The line to format. The buttons are disabled without one. */
  address: LineAddress | undefined;
  onEditLink: () => void;
}

export function FormatButtons({ editor, address, onEditLink }: Props): ReactElement {
  const disabled = editor.readOnly || !address;
  return (
    <>
      <IconButton
        label="Bold"
        icon="format-bold"
        disabled={disabled}
        onPress={() => address && toggleLineEmphasis(editor, address, 'bold')}
      />
      <IconButton
        label="Italic"
        icon="format-italic"
        disabled={disabled}
        onPress={() => address && toggleLineEmphasis(editor, address, 'italic')}
      />
      <IconButton label="Link" icon="link-variant" disabled={disabled} onPress={onEditLink} />
    </>
  );
}
