import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

function neighbour(item: HTMLElement, role: Role, step: number): HTMLElement | undefined {
  const group = item.closest('[role=menu], [role=radiogroup], [role=tablist]');
  const items = [
    ...(group?.querySelectorAll<HTMLElement>(`[role=${role}]:not([aria-disabled=true])`) ?? []),
  ];
  return items.at((items.indexOf(item) + step) % items.length);
}

/** React Native Web presses a non-button on Enter alone. This adds Space, and arrows within a group. */
export function keyHandling(role: Role, onPress: () => void): object {
  if (role === 'button' || role === 'link') return {};
  return {
    onKeyDown: (event: KeyboardEvent<HTMLElement>): void => {
      const step = STEPS[event.key];
      const next = step ? neighbour(event.currentTarget, role, step) : undefined;
      if (!next && event.key !== ' ') return;
      event.preventDefault();
      if (next) next.focus();
      else onPress();
    },
  };
}
