import type { ReactElement } from 'react';
import type { NextStep } from '@/domain/applications/nextSteps';
import type { Application } from '@/types/application.types';
import { OfferDialog } from '../offers/OfferDialog';
import { DebriefDialog } from './DebriefDialog';
import { FollowUpDialog } from './FollowUpDialog';
import { InterviewDialog } from './InterviewDialog';

export type EditedStep = Pick<NextStep, 'kind' | 'interview'>;

interface Props {
  application: Application;
  step: EditedStep;
  onClose: () => void;
}

export function StepDialog({ step: { kind, interview }, ...dialogProps }: Props): ReactElement {
  if (kind === 'debrief' && interview)
    return <DebriefDialog {...dialogProps} interview={interview} />;
  if (kind === 'interview') return <InterviewDialog {...dialogProps} interview={interview} />;
  if (kind === 'offerReply') return <OfferDialog {...dialogProps} />;
  return <FollowUpDialog {...dialogProps} />;
}
