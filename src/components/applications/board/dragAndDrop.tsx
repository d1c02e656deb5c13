// A touch drag scrolls the board, so native builds change status only through the status chip.
import type { ReactNode } from 'react';
import type { DraggableProps, DropZoneProps } from './dragAndDrop.types';

export function Draggable({ children }: DraggableProps): ReactNode {
  return children;
}

export function DropZone({ children }: DropZoneProps): ReactNode {
  return children;
}
