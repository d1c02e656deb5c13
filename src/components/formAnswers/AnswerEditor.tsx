import { useDeferredValue, useState, type ReactElement } from 'react';
import { useAnswerEditor, type AnswerRecords } from '../../hooks/formAnswers/useAnswerEditor';
import { useEarlierAnswers } from '../../hooks/formAnswers/useFormAnswers';
import { useWindowClass } from '../../hooks/useWindowClass';
import { AutosaveScreen } from '../autosave/AutosaveScreen';
import { Panes } from '../layout/Panes';
import { PaneScroller } from '../scrolling/PaneScroller';
import { AnswerInputs } from './AnswerInputs';
import { AnswerSuggestions } from './AnswerSuggestions';
import { CopyAnswerBar } from './CopyAnswerBar';

export function AnswerEditor({ context, record, ...props }: AnswerRecords): ReactElement {
  const { application, career, rows } = context;
  // The prop changes with every keystroke, which would render every line again.
  const [initialAnswer] = useState(props.initialAnswer);
  const editor = useAnswerEditor({ context, record, initialAnswer }, 'Answer');
  const earlierAnswers = useEarlierAnswers(application.id);
  const deferredLines = useDeferredValue(editor.answer.lines);
  const { twoPanes } = useWindowClass();

  const suggestions = (
    <AnswerSuggestions
      question={editor.answer.question}
      earlierAnswers={earlierAnswers}
      rows={rows}
      evidence={career.evidence}
      lines={deferredLines}
      onInsert={editor.insertSource}
      onInsertAnswer={editor.insertEarlierAnswer}
    />
  );
  const inputs = (
    <AnswerInputs
      applicationId={application.id}
      record={record}
      editor={editor}
      editLabel="Edit question"
      footer={!twoPanes && suggestions}
    />
  );

  return (
    <AutosaveScreen
      title="Answer"
      subtitle={`For ${application.employer}`}
      back={`/applications/${application.id}/answers`}
      autosave={editor.autosave}
      footer={<CopyAnswerBar answer={editor.answer} check={editor.check} />}
    >
      <Panes
        main={{ key: 'write', label: 'Write', content: inputs }}
        beside={
          twoPanes
            ? [
                {
                  key: 'evidence',
                  label: 'Evidence',
                  content: <PaneScroller>{suggestions}</PaneScroller>,
                },
              ]
            : []
        }
      />
    </AutosaveScreen>
  );
}
