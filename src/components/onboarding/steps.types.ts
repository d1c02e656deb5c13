import type { FirstCvEditor } from '../../hooks/onboarding/useFirstCvEditor';

export interface StepProps {
  form: FirstCvEditor['form'];
}
