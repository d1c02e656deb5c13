/** A website cannot notify a user without a push service. */
export function RemindersSwitch(): null {
  return null;
}
