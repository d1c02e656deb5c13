import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { measureAnswer } from '../../domain/formAnswers/answerLength';
import type { AnswerEditorState } from '../../hooks/formAnswers/useAnswerEditor';
import { useCorrections } from '../../hooks/lines/useCorrections';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { arrange } from '../../styles/arrange';
import { contentWidth, space } from '../../styles/metrics';
import { STATEMENT_ID, type FormAnswers } from '../../types/formAnswer.types';
import { IconButton } from '../controls/IconButton';
import { Heading } from '../display/Heading';
import { ProseNotices } from '../letter/ProseNotices';
import { LineList } from '../lines/LineList';
import { LineToolbar } from '../lines/LineToolbar';
import { PaneScroller } from '../scrolling/PaneScroller';
import { LengthMeter } from './LengthMeter';
import { QuestionDialog } from './QuestionDialog';

interface Props {
  applicationId: string;
  record: FormAnswers | undefined;
  editor: AnswerEditorState;
  /** Names the button that opens the question and its limit. */
  editLabel: string;
  /** These scroll with the text, above and below it. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** The question and the text. The count does not scroll, so it stays in view above the keyboard. */
export function AnswerInputs({
  applicationId,
  record,
  editor,
  editLabel,
  header,
  footer,
}: Props): ReactElement {
  const { answer, sections, lineEditor, error } = editor;
  const [section] = sections;
  const noun = section.heading.toLowerCase();
  const review = useCorrections(useDebouncedValue(sections), lineEditor);
  const [isEditingQuestion, setIsEditingQuestion] = useState(false);
  const { fraction = 0 } = measureAnswer(answer);
  useAnnouncement(fraction > 1 ? 'Over the limit' : undefined);

  return (
    <LineToolbar editor={lineEditor} sections={sections} isPlainText={answer.id !== STATEMENT_ID}>
      <LengthMeter answer={answer} style={styles.meter} />
      <PaneScroller>
        <View style={arrange.row}>
          <Heading style={arrange.fill}>{answer.question}</Heading>
          <IconButton
            icon="pencil-outline"
            label={editLabel}
            disabled={lineEditor.readOnly}
            onPress={() => setIsEditingQuestion(true)}
          />
        </View>
        {header}
        <ProseNotices editor={editor} review={review} noun={noun} />
        <LineList
          editor={lineEditor}
          section={section}
          label={section.heading}
          isProse
          placeholder={`Write your ${noun} here`}
          error={error}
          flags={review.flags}
        />
        {footer}
      </PaneScroller>
      {isEditingQuestion && (
        <QuestionDialog
          applicationId={applicationId}
          record={record}
          answer={answer}
          onClose={() => setIsEditingQuestion(false)}
        />
      )}
    </LineToolbar>
  );
}

const styles = StyleSheet.create({
  meter: {
    width: '100%',
    maxWidth: contentWidth.readable,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
