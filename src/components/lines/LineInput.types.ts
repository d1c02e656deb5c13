import type { Ref } from 'react';
import type { TextInputProps } from 'react-native';
import type { LineInputHandle } from '../../hooks/lines/lineFocus';

/** What a key does when the caret is at the start or the end of a line. */
export type BoundaryAction = 'deleteBackward' | 'deleteForward' | 'focusPrevious' | 'focusNext';

export interface LineInputProps extends Pick<
  TextInputProps,
  | 'aria-label'
  | 'placeholder'
  | 'placeholderTextColor'
  | 'cursorColor'
  | 'readOnly'
  | 'autoFocus'
  | 'style'
  | 'onFocus'
  | 'onBlur'
> {
  ref: Ref<LineInputHandle>;
  value: string;
  /** `text` has a line break wherever Enter was pressed or several lines were pasted. */
  onChangeText: (text: string) => void;
  onBoundaryAction: (action: BoundaryAction) => void;
}
