const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Field props that bring up the right keyboard. */
export const KEYBOARDS = {
  email: { ...AS_TYPED, inputMode: 'email' },
  link: { ...AS_TYPED, inputMode: 'url' },
  phone: { inputMode: 'tel' },
} as const;
