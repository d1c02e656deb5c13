import { useState, type ReactElement } from 'react';
import { parseHexColor } from '@/domain/documents/colors';
import { Button } from '../../controls/Button';
import { Input } from '../../forms/Input';
import { Dialog } from '../../overlays/Dialog';

interface Props {
  color: string;
  onSubmit: (color: string) => void;
  onClose: () => void;
}

export function CustomColorDialog({ color, onSubmit, onClose }: Props): ReactElement {
  const [typedColor, setTypedColor] = useState(color);
  const [error, setError] = useState<string>();

  const submitColor = (): void => {
    const parsedColor = parseHexColor(typedColor);
    if (!parsedColor) return setError('Enter a colour code such as #1C4478.');
    onSubmit(parsedColor);
    onClose();
  };

  return (
    <Dialog
      title="Other colour"
      onDismiss={onClose}
      actions={
        <>
          <Button onPress={onClose}>Cancel</Button>
          <Button mode="contained" onPress={submitColor}>
            Use colour
          </Button>
        </>
      }
    >
      <Input
        label="Colour code"
        hint="A pale colour is darkened so that it stays readable."
        error={error}
        value={typedColor}
        onChangeText={setTypedColor}
        onSubmitEditing={submitColor}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
