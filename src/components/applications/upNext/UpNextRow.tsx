import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { NextStep } from '@/domain/applications/nextSteps';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { describeStep } from '@/domain/applications/stepWording';
import { arrange } from '@/styles/arrange';
import { radius, space, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { Touchable } from '../../controls/Touchable';
import { Muted } from '../../display/Muted';
import { openApplication } from '../list/trackerRoutes';
import { DebriefDialog } from '../steps/DebriefDialog';
import { StepActions } from '../steps/StepActions';
import { getStepStyle } from '../steps/stepStyles';

interface Props {
  step: NextStep;
  today: string;
  /** For a narrow column: smaller text, and no icon. */
  isDense?: boolean;
  onMove: (request: MoveRequest) => void;
}

export function UpNextRow({ step, today, isDense, onMove }: Props): ReactElement {
  const { application, interview, kind } = step;
  const { tones } = usePalette();
  const [isDebriefOpen, setDebriefOpen] = useState(false);
  const { icon, tone } = getStepStyle(step, today);
  const title = describeStep(step, today);
  const openStep = (): void =>
    kind === 'debrief' ? setDebriefOpen(true) : openApplication(application.id);

  return (
    <View style={styles.row}>
      <Touchable onPress={openStep} style={styles.content}>
        {!isDense && <Icon source={icon} size={20} color={tones[tone].foreground} />}
        <View style={arrange.fill}>
          <Text variant={isDense ? 'bodySmall' : 'bodyMedium'}>{title}</Text>
          <Muted variant="bodySmall" numberOfLines={1}>
            {`${application.employer} · ${application.title}`}
          </Muted>
        </View>
      </Touchable>
      <StepActions step={step} stepLabel={`${title}, ${application.employer}`} onMove={onMove} />
      {isDebriefOpen && interview && (
        <DebriefDialog
          application={application}
          interview={interview}
          onClose={() => setDebriefOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.panel,
  },
});
