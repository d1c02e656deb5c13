/** `Tag` props for each value of `Suggestion['decision']`. */
export const DECISION_TAGS = {
  undecided: { label: 'Undecided', tone: 'warning', icon: 'help-circle-outline' },
  accepted: { label: 'Accepted', tone: 'success', icon: 'check' },
  kept: { label: 'Original kept', tone: 'info', icon: 'undo-variant' },
  custom: { label: 'Your wording', tone: 'primary', icon: 'pencil-outline' },
} as const;
