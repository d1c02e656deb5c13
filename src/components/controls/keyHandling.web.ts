import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const OFFSETS_BY_KEY: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

function findSibling(item: HTMLElement, role: Role, offset: number): HTMLElement | undefined {
  const group = item.closest('[role=menu], [role=radiogroup], [role=tablist]');
  const items = [
    ...(group?.querySelectorAll<HTMLElement>(`[role=${role}]:not([aria-disabled=true])`) ?? []),
  ];
  return items.at((items.indexOf(item) + offset) % items.length);
}

/**
 * Adds the keys that React Native Web does not handle for `role`: Enter on a link that has no
 * `href`, Space on other non-button roles, and arrow keys within a group.
 */
export function getKeyboardProps(role: Role, onPress: () => void): object {
  if (role === 'button') return {};
  const activationKey = role === 'link' ? 'Enter' : ' ';
  return {
    onKeyDown: (event: KeyboardEvent<HTMLElement>): void => {
      const offset = OFFSETS_BY_KEY[event.key];
      const sibling = offset ? findSibling(event.currentTarget, role, offset) : undefined;
      if (!sibling && event.key !== activationKey) return;
      event.preventDefault();
      if (sibling) sibling.focus();
      else onPress();
    },
  };
}
