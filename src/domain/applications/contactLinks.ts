/** Percent-encodes `email`, so that a `?` in it cannot add a header to the message. */
export function buildMailtoUri(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Uses the first number in `phone`, without its extension or a `(0)` trunk prefix. */
export function buildTelUri(phone: string): string | undefined {
  // A slash after an area code, as in `030/123456`, does not start a second number.
  const normalizedPhone = phone.replace(/^(\d{2,5})\s?\//, '$1');
  const number = /\+?\d[\d\s().-]{4,}/.exec(normalizedPhone)?.[0];
  return number && `tel:${number.replace('(0)', '').replace(/[^\d+]/g, '')}`;
}
