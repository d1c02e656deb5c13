import type { CSSProperties, DragEvent, ReactNode } from 'react';
import type { DraggableProps, DropZoneProps } from './dragAndDrop.types';

export function Draggable({
  enabled,
  onDragStart,
  onDragEnd,
  children,
}: DraggableProps): ReactNode {
  const startDrag = ({ dataTransfer }: DragEvent): void => {
    // Some browsers start a drag only when `dataTransfer` has data.
    dataTransfer.setData('application/x-meritfolio-card', 'card');
    onDragStart();
  };
  return (
    <div draggable={enabled} onDragStart={startDrag} onDragEnd={onDragEnd}>
      {children}
    </div>
  );
}

export function DropZone({ onDrop, children }: DropZoneProps): ReactNode {
  const allowDrop = onDrop && ((event: DragEvent): void => event.preventDefault());
  return (
    <div onDragEnter={allowDrop} onDragOver={allowDrop} onDrop={onDrop} style={DROP_ZONE_STYLE}>
      {children}
    </div>
  );
}

const DROP_ZONE_STYLE: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1 };
