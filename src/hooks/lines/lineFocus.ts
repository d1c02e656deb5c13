import { createStore } from 'zustand';
import type { LineAddress } from '../../domain/lines/applyTyping';
import type { Caret } from '../../domain/lines/typing';

export interface LineInputHandle {
  focusAt: (offset: number) => void;
  getSelection: () => { start: number; end: number };
}

interface FocusState {
  /** The line that has the focus, or had it last. */
  activeLine?: LineAddress;
  isFocused: boolean;
}

/** Moves the caret between the text inputs of one document, and tracks which of them is active. */
export class LineFocus {
  readonly store = createStore<FocusState>(() => ({ isFocused: false }));
  private readonly inputsByLineId = new Map<string, LineInputHandle>();
  private pendingCaret: Caret | undefined;
  private rememberedCaret: Caret | undefined;

  /** Returns the function that unregisters `input`. */
  registerInput(lineId: string, input: LineInputHandle): () => void {
    this.inputsByLineId.set(lineId, input);
    return () => {
      this.inputsByLineId.delete(lineId);
      this.handleBlur(lineId);
    };
  }

  handleFocus(activeLine: LineAddress): void {
    this.rememberedCaret = undefined;
    this.store.setState({ activeLine, isFocused: true });
  }

  handleBlur(lineId: string): void {
    if (this.store.getState().activeLine?.lineId === lineId)
      this.store.setState({ isFocused: false });
  }

  getSelection(lineId: string): { start: number; end: number } | undefined {
    return this.inputsByLineId.get(lineId)?.getSelection();
  }

  /** Where the user is writing, or was last. */
  getCaret(): Caret | undefined {
    const { activeLine, isFocused } = this.store.getState();
    if (!activeLine || (!isFocused && this.rememberedCaret)) return this.rememberedCaret;
    const { lineId } = activeLine;
    return { lineId, offset: this.getSelection(lineId)?.end ?? 0 };
  }

  /** Sets what `getCaret` returns until a line is focused again, without opening the keyboard. */
  rememberCaret(caret: Caret | undefined): void {
    this.rememberedCaret = caret;
  }

  moveCaret({ lineId, offset }: Caret): void {
    this.inputsByLineId.get(lineId)?.focusAt(offset);
  }

  /**
   * Moves the caret once the edit is rendered. An input that exists already takes the focus now,
   * because a phone closes its keyboard if the focused input is unmounted.
   */
  requestCaret(caret: Caret): void {
    this.pendingCaret = caret;
    this.moveCaret(caret);
  }

  applyPendingCaret(): void {
    const caret = this.pendingCaret;
    this.pendingCaret = undefined;
    if (caret) this.moveCaret(caret);
  }
}
