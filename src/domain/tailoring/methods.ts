import { TAILOR_MODES, type TailorMode } from '../../types/ai.types';
import { getEntitlementError, type PlanAllowance } from '../plan/allowance';

export type TailorMethod = TailorMode | 'manual';

export interface ModeAvailability {
  mode: TailorMode;
  /** `undefined` when the mode can be selected. */
  disabledReason?: 'notInPlan' | 'quota' | 'emptySource';
}

export function getModeAvailability(
  allowance: PlanAllowance | undefined,
  isSourceEmpty: boolean,
): ModeAvailability[] {
  return TAILOR_MODES.map((mode) => ({
    mode,
    disabledReason:
      getEntitlementError(allowance, mode)?.reason ?? (isSourceEmpty ? 'emptySource' : undefined),
  }));
}

/**
 * Returns `selectedMethod` while it is enabled, and `manual` otherwise. With no selection, an AI
 * mode is the default only if `hasConsent` is true.
 */
export function resolveMethod(
  modes: readonly ModeAvailability[],
  selectedMethod: TailorMethod | undefined,
  hasConsent: boolean,
): TailorMethod {
  const enabledModes = modes
    .filter(({ disabledReason }) => !disabledReason)
    .map(({ mode }) => mode);
  const preferredMethod = selectedMethod ?? (hasConsent ? enabledModes[0] : 'manual');
  return enabledModes.find((mode) => mode === preferredMethod) ?? 'manual';
}

/** Whether the plan and its remaining quota allow a run in at least one mode. */
export function canUseAiTailoring(allowance: PlanAllowance | undefined): boolean {
  return TAILOR_MODES.some((mode) => !getEntitlementError(allowance, mode));
}
