import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { TextAreaProps } from './TextArea.types';

/** A multiline input that grows with its text. `children` show that text with styles. */
export function TextArea(props: TextAreaProps): ReactElement {
  return <TextInput {...props} multiline />;
}
