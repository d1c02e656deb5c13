import { useRef, useState, type ComponentType, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { StoredCareer } from '../../domain/importing/career/preview/careerPreview';
import { findFurthestStepIndex } from '../../domain/onboarding/firstCvSteps';
import { useStoredCareer } from '../../hooks/importing/useStoredCareer';
import { useFirstCvEditor } from '../../hooks/onboarding/useFirstCvEditor';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCancelKey } from '../../hooks/useCancelKey';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';
import { EditorNotices } from '../forms/EditorNotices';
import { SaveButton } from '../forms/SaveButton';
import { CatchUpNotice } from '../importing/CatchUpNotice';
import { RecordScreen } from '../layout/RecordScreen';
import { Screen } from '../layout/Screen';
import { AboutStep } from './AboutStep';
import { EducationStep } from './EducationStep';
import { ExperienceStep } from './ExperienceStep';
import { SkillsStep } from './SkillsStep';
import type { StepProps } from './steps.types';

interface Step {
  question: string;
  help: string;
  Inputs: ComponentType<StepProps>;
}

const TITLE = 'Your first CV';
const STEPS: [Step, ...Step[]] = [
  {
    question: 'Who are you?',
    help: 'This is how an employer will reach you.',
    Inputs: AboutStep,
  },
  {
    question: 'What have you done?',
    help: 'A weekend job, volunteering or a project of your own all count. Leave this empty if there is nothing yet.',
    Inputs: ExperienceStep,
  },
  {
    question: 'What have you studied?',
    help: 'Start with your highest qualification, or leave this empty.',
    Inputs: EducationStep,
  },
  {
    question: 'What are you good at?',
    help: 'Fill in what applies. You can change everything later.',
    Inputs: SkillsStep,
  },
];

/** While it is mounted, Android's Back also goes to the previous step. */
function PreviousButton({ onPress }: { onPress: () => void }): ReactElement {
  useCancelKey(onPress);
  return <Button onPress={onPress}>Previous</Button>;
}

function FirstCvSteps({ stored }: { stored: StoredCareer }): ReactElement {
  const editor = useFirstCvEditor(stored);
  const scrollRef = useRef<ScrollView>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const { question, help, Inputs } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  useAnnouncement(question);

  const showStep = (index: number): void => {
    Keyboard.dismiss();
    setStepIndex(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };

  /** An earlier step can have become invalid, as after Discard. Its error must be in view. */
  const showNextOrInvalidStep = (): void => {
    const index = Math.min(stepIndex + 1, findFurthestStepIndex(editor.form.getValues()));
    if (index !== stepIndex) showStep(index);
  };

  // Unlike `trigger`, a submit also makes each field revalidate as the user types.
  const validateAndAdvance = (): Promise<void> =>
    editor.form.handleSubmit(showNextOrInvalidStep, showNextOrInvalidStep)();

  const submit = (): void => {
    showNextOrInvalidStep();
    editor.submit();
  };

  return (
    <Screen
      title={TITLE}
      subtitle={`Step ${stepIndex + 1} of ${STEPS.length}`}
      back="/cvs"
      scrollRef={scrollRef}
      footer={
        <>
          <EditorNotices editor={editor} />
          {isLastStep && <CatchUpNotice isCatchingUp={editor.isCatchingUp} />}
          <View style={arrange.actions}>
            {stepIndex > 0 && <PreviousButton onPress={() => showStep(stepIndex - 1)} />}
            {!isLastStep ? (
              <Button mode="contained" onPress={() => void validateAndAdvance()}>
                Next
              </Button>
            ) : (
              <SaveButton editor={{ ...editor, submit }} label="Make my CV" />
            )}
          </View>
        </>
      }
    >
      <View style={styles.track}>
        <ProgressBar progress={(stepIndex + 1) / STEPS.length} aria-label="Progress" />
      </View>
      <View role="status" style={arrange.tight}>
        <Heading variant="headlineSmall">{question}</Heading>
        <Muted>{help}</Muted>
      </View>
      <Inputs form={editor.form} />
    </Screen>
  );
}

export function FirstCvScreen(): ReactElement {
  const loaded = useStoredCareer();
  return (
    <RecordScreen from={loaded} title={TITLE} noun="evidence" back="/cvs">
      {(stored) => <FirstCvSteps stored={stored} />}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  track: { height: 4 },
});
