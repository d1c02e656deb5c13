// On tablets the system moves the keyboard focus between controls.
import type { ReactNode } from 'react';
import type { TableBodyProps } from './TableBody.types';

export function TableBody({ children }: TableBodyProps): ReactNode {
  return children;
}
