import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findEarlierNameUses } from '../../domain/exportCheck/earlierNames';
import type { ProseEditor } from '../../hooks/letter/useProseEditor';
import type { CorrectionReview } from '../../hooks/lines/useCorrections';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { CorrectionsNotice } from '../corrections/CorrectionsNotice';
import { Notice } from '../display/Notice';

interface Props {
  editor: ProseEditor;
  review: CorrectionReview;
  /** What the user calls the text, such as "letter". */
  noun: string;
}

/** Points out changed evidence, and the names left from reused text or a renamed role. */
export function ProseNotices({ editor, review, noun }: Props): ReactElement {
  const { sections, lineEditor, check, keepEarlierNames } = editor;
  const uses = findEarlierNameUses(sections[0].lines, check.document.earlierNames);
  const [firstUse] = uses;
  const names = [...new Set(uses.map(({ name }) => `“${name}”`))];
  return (
    <>
      <CorrectionsNotice review={review} editing={lineEditor} noun={noun} />
      {firstUse && (
        <Notice
          tone="warning"
          title="Check the names"
          announce
          action={
            <View style={arrange.row}>
              <Button compact disabled={lineEditor.readOnly} onPress={keepEarlierNames}>
                Keep
              </Button>
              <Button compact onPress={() => lineEditor.focus.moveCaret(firstUse)}>
                Show me
              </Button>
            </View>
          }
        >
          {`This ${noun} still mentions ${names.join(', ')}.`}
        </Notice>
      )}
    </>
  );
}
