import type { ReactElement } from 'react';
import { Dialog } from '../overlays/Dialog';
import type { SheetProps } from './Sheet.types';

/** In a browser the bottom sheet takes no focus and ignores Escape, so the website has a dialog. */
export function Sheet(props: SheetProps): ReactElement {
  return <Dialog {...props} />;
}
