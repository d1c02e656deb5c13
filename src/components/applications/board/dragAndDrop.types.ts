import type { ReactNode } from 'react';

export interface DraggableProps {
  enabled: boolean;
  onDragStart: () => void;
  onDragEnd: () => void;
  children: ReactNode;
}

export interface DropZoneProps {
  /** When undefined, the zone rejects the drop. */
  onDrop?: () => void;
  children: ReactNode;
}
