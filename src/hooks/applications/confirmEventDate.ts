import { confirm } from '../feedback';

/** Asks whether to keep a date that is out of order. Resolves true if there is no `conflict`. */
export async function confirmEventDate(conflict: string | undefined): Promise<boolean> {
  if (conflict === undefined) return true;
  return confirm({
    title: 'Is this date right?',
    message: conflict,
    confirmLabel: 'Keep the date',
    cancelLabel: 'Change it',
  });
}
