import type { ReactElement } from 'react';
import type { NextStep } from '../../../domain/applications/nextSteps';
import type { MoveRequest } from '../../../domain/applications/statusMoves';
import { describeStep } from '../../../domain/applications/stepWording';
import { formatLinkHost } from '../../../domain/applications/linkLabels';
import { useStepActions } from '../../../hooks/applications/useStepActions';
import { isWebLink } from '../../../utils/links';
import { IconButton } from '../../layout/IconButton';
import { Menu } from '../../layout/Menu';
import { Row } from '../../layout/Row';
import { getStepStyle } from './stepStyles';

interface Props {
  step: NextStep;
  today: string;
  /** Defaults to the interview's address, or to the host of its link. */
  subtitle?: string;
  onPress?: () => void;
  onMove?: (request: MoveRequest) => void;
}

function formatLocation(location: string | undefined): string | undefined {
  return location && isWebLink(location) ? formatLinkHost(location) : location;
}

export function StepRow({
  step,
  today,
  subtitle = formatLocation(step.interview?.place),
  onPress,
  onMove,
}: Props): ReactElement {
  const title = describeStep(step, today);
  const actions = useStepActions(step, onMove);
  const [onlyAction] = actions.length === 1 ? actions : [];
  return (
    <Row
      title={title}
      subtitle={subtitle}
      {...getStepStyle(step, today)}
      onPress={onPress}
      trailing={
        onlyAction ? (
          <IconButton {...onlyAction} label={`${onlyAction.label}: ${title}`} />
        ) : (
          <Menu label={`Options: ${title}`} items={actions} />
        )
      }
    />
  );
}
