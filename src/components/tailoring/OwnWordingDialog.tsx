import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSectionLabel } from '../../domain/cv/describeSection';
import { getBody } from '../../domain/lines/lineText';
import { applyEdits } from '../../domain/tailoring/applyEdits';
import type { ReviewedDocument } from '../../domain/tailoring/decisions';
import type { Review, ReviewCard } from '../../domain/tailoring/review';
import { confirm } from '../../hooks/feedback';
import { useOwnWording } from '../../hooks/tailoring/useOwnWording';
import { arrange } from '../../styles/arrange';

import { FormDialog } from '../forms/FormDialog';
import { TextField } from '../forms/TextField';
import { Button } from '../controls/Button';

interface Props {
  document: ReviewedDocument;
  review: Review;
  card: ReviewCard;
  /** The edits that Start from suggestion leaves out. */
  excludedEditIds: readonly string[];
  onClose: () => void;
}

const START_AGAIN_QUESTION = {
  title: 'Start from the suggestion?',
  message: 'It replaces what you have written here.',
  confirmLabel: 'Replace',
  destructive: true,
};

export function OwnWordingDialog({
  document,
  review,
  card,
  excludedEditIds,
  onClose,
}: Props): ReactElement {
  const editor = useOwnWording(document, review, card, onClose);
  const { original, originalLines, edits } = card.suggestion;
  const suggested = getBody(applyEdits(originalLines, edits, excludedEditIds));

  const startFromSuggestion = async (): Promise<void> => {
    const isUnwritten = ['', original, suggested].includes(editor.form.getValues('customText'));
    if (isUnwritten || (await confirm(START_AGAIN_QUESTION)))
      editor.form.setValue('customText', suggested);
  };

  return (
    <FormDialog title="Write your own" editor={editor} onClose={onClose}>
      <TextField
        control={editor.form.control}
        name="customText"
        label="Your wording"
        hint={`For ${getSectionLabel(card.section)}. Start a line with a dash for a bullet.`}
        lines={6}
        autoFocus
      />
      <View style={arrange.wrap}>
        <Button icon="creation" onPress={() => void startFromSuggestion()}>
          Start from suggestion
        </Button>
      </View>
    </FormDialog>
  );
}
