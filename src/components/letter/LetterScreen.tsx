import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useLetter } from '../../hooks/letter/useLetter';
import { LetterEditor } from './LetterEditor';
import { WritingScreen } from './WritingScreen';

export function LetterScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WritingScreen applicationId={id} title="Cover letter" from={useLetter(id)}>
      {(context, letter) => <LetterEditor key={id} context={context} letter={letter} />}
    </WritingScreen>
  );
}
