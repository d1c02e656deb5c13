import type { ReactElement } from 'react';
import type { NextStep } from '@/domain/applications/nextSteps';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { describeStep } from '@/domain/applications/stepWording';
import { formatLinkHost } from '@/domain/applications/linkLabels';
import { useStepActions } from '@/hooks/applications/useStepActions';
import { isWebLink } from '@/utils/links';
import { IconButton } from '../../controls/IconButton';
import { Menu } from '../../overlays/Menu';
import { Row } from '../../controls/Row';
import { getStepStyle } from './stepStyles';

interface Props {
  step: NextStep;
  today: string;
  /** Shows the employer and job title as the subtitle, instead of the interview's location. */
  showApplication?: boolean;
  onPress?: () => void;
  onMove?: (request: MoveRequest) => void;
}

function formatLocation(location: string | undefined): string | undefined {
  return location && isWebLink(location) ? formatLinkHost(location) : location;
}

export function StepRow({ step, today, showApplication, onPress, onMove }: Props): ReactElement {
  const { application, interview } = step;
  const title = describeStep(step, today);
  const stepLabel = showApplication ? `${title}, ${application.employer}` : title;
  const actions = useStepActions(step, onMove);
  const [onlyAction] = actions.length === 1 ? actions : [];
  return (
    <Row
      title={title}
      subtitle={
        showApplication
          ? `${application.employer} · ${application.title}`
          : formatLocation(interview?.place)
      }
      subtitleLineCount={showApplication ? 1 : undefined}
      {...getStepStyle(step, today)}
      onPress={onPress}
      trailing={
        onlyAction ? (
          <IconButton {...onlyAction} label={`${onlyAction.label}: ${stepLabel}`} />
        ) : (
          <Menu label={`Options: ${stepLabel}`} items={actions} />
        )
      }
    />
  );
}
