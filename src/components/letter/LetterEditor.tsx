import { useDeferredValue, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLetterEditor } from '../../hooks/letter/useLetterEditor';
import type { WritingContext } from '../../hooks/letter/useWritingContext';
import type { Letter } from '../../types/letter.types';
import { LetterInputs } from './LetterInputs';
import { ProseEditorScreen } from './ProseEditorScreen';

interface Props {
  context: WritingContext;
  letter: Letter | undefined;
}

/** In a narrower window, the full title wraps beside the save status and the undo buttons. */
const MIN_WIDTH_FOR_FULL_TITLE = 360;

export function LetterEditor({ context, letter }: Props): ReactElement {
  const { application } = context;
  const editor = useLetterEditor(context, letter);
  const deferredLines = useDeferredValue(editor.autosave.value.lines);
  const { width } = useWindowDimensions();

  return (
    <ProseEditorScreen
      title={width < MIN_WIDTH_FOR_FULL_TITLE ? 'Letter' : 'Cover letter'}
      back={`/applications/${application.id}`}
      context={context}
      editor={editor}
      evidenceProps={{
        lines: deferredLines,
        hint: 'Insert adds an achievement where you were last writing.',
        onInsert: editor.insertSource,
      }}
    >
      <LetterInputs applicationId={application.id} editor={editor} />
    </ProseEditorScreen>
  );
}
