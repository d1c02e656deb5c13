import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CvEditorScreen } from '../../../../src/components/cv/editor/CvEditorScreen';

export default function CvEditorRoute(): ReactElement {
  return <CvEditorScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
