import {
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type KeyboardEvent,
  type MouseEvent,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { FIRST_ARIA_ROW_INDEX, type TableBodyProps } from './TableBody.types';

const ROW_OFFSETS: Partial<Record<string, number>> = {
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -10,
  PageDown: 10,
  Home: -Infinity,
  End: Infinity,
};
const CONTROL_OFFSETS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

interface Position {
  rowIndex: number;
  /** Among the row's controls, of which the checkbox is the first. */
  controlIndex: number;
}

function getControls(row: Element | null | undefined): HTMLElement[] {
  return [...(row?.querySelectorAll<HTMLElement>('[tabindex]') ?? [])];
}

/** Returns `undefined` for an event from a row's menu, which bubbles here through its portal. */
function getEventPosition({ target }: SyntheticEvent): Position | undefined {
  if (!(target instanceof Element)) return undefined;
  const row = target.closest('[aria-rowindex]');
  if (!row) return undefined;
  return {
    rowIndex: Number(row.getAttribute('aria-rowindex')) - FIRST_ARIA_ROW_INDEX,
    controlIndex: getControls(row).findIndex((control) => control.contains(target)),
  };
}

/** Moves the focus with the arrow and paging keys, and selects a range of rows with Shift. */
export function TableBody({
  rowIds,
  onFocusRow,
  onSelectRows,
  children,
}: TableBodyProps): ReactNode {
  const bodyRef = useRef<HTMLDivElement>(null);
  const anchorId = useRef<string>(undefined);
  const [focusTarget, setFocusTarget] = useState<Position>();

  // An effect, because the target row may be mounted by the same update.
  useLayoutEffect(() => {
    if (!focusTarget) return;
    const selector = `[aria-rowindex="${focusTarget.rowIndex + FIRST_ARIA_ROW_INDEX}"]`;
    getControls(bodyRef.current?.querySelector(selector))[focusTarget.controlIndex]?.focus();
  }, [focusTarget]);

  const selectRange = (fromIndex: number, toIndex: number): void =>
    onSelectRows(rowIds.slice(Math.min(fromIndex, toIndex), Math.max(fromIndex, toIndex) + 1));

  const setFocusedRow = (rowIndex = -1): void => {
    const id = rowIds[rowIndex];
    if (id) onFocusRow(id);
  };

  const handleKeyDown = (event: KeyboardEvent): void => {
    const position = getEventPosition(event);
    const rowOffset = ROW_OFFSETS[event.key] ?? 0;
    const controlOffset = CONTROL_OFFSETS[event.key] ?? 0;
    if (!position || event.altKey || (rowOffset === 0 && controlOffset === 0)) return;
    event.preventDefault();
    const rowIndex = Math.max(0, Math.min(position.rowIndex + rowOffset, rowIds.length - 1));
    if (event.shiftKey) selectRange(position.rowIndex, rowIndex);
    setFocusedRow(rowIndex);
    setFocusTarget({ rowIndex, controlIndex: position.controlIndex + controlOffset });
  };

  const handleClick = (event: MouseEvent): void => {
    const position = getEventPosition(event);
    if (position?.controlIndex !== 0) return;
    const anchorIndex = rowIds.findIndex((id) => id === anchorId.current);
    anchorId.current = rowIds[position.rowIndex];
    if (!event.shiftKey || anchorIndex === -1) return;
    event.stopPropagation();
    selectRange(anchorIndex, position.rowIndex);
  };

  return (
    <div
      ref={bodyRef}
      role="rowgroup"
      style={BODY_STYLE}
      onKeyDownCapture={handleKeyDown}
      onClickCapture={handleClick}
      onFocus={(event) => setFocusedRow(getEventPosition(event)?.rowIndex)}
    >
      {children}
    </div>
  );
}

const BODY_STYLE: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1 };
