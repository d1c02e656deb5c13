import type { Ref } from 'react';
import type { TextInputProps } from 'react-native';
import type { Emphasis } from '../../domain/formats/formatCommands';
import type { LineInputHandle } from '../../hooks/lines/lineFocus';
import type { Line } from '../../types/line.types';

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
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
  formats: Line['formats'];
  /** Called for a hardware keyboard's shortcut, which only the website receives. */
  onToggleEmphasis: (kind: Emphasis) => void;
  /** `text` has a line break wherever Enter was pressed or several lines were pasted. */
  onChangeText: (text: string) => void;
  onBoundaryAction: (action: BoundaryAction) => void;
}
