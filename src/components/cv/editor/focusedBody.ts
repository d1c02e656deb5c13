import { createContext, type RefObject } from 'react';
import type { LineCommand } from '@/domain/cv/lineEditing';

export interface BodyFieldHandle {
  runCommand: (command: LineCommand) => void;
}

export type BodyFieldRef = RefObject<BodyFieldHandle | null>;

/** Makes a body field the target of the toolbar's line commands. Returns the unregister function. */
export type RegisterFocusedBody = (field: BodyFieldRef) => () => void;

export const FocusedBodyContext = createContext<RegisterFocusedBody | undefined>(undefined);
