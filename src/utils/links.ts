// A colon followed by digits is a port, not a scheme.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:\/|$))/i;
const WEB_LINK = /^https?:\/\/[^\s/?#@:.\\]+(?:\.[^\s/?#@:.\\]+)+(?::\d+)?(?:[/?#]\S*)?$/;

/** Adds `https://` to an address typed without a scheme. */
export function completeLink(typed: string): string {
  const link = typed.trim();
  return SCHEME.test(link)
    ? link.replace(SCHEME, (scheme) => scheme.toLowerCase())
    : `https://${link.replace(/^\/\//, '')}`;
}

/** Only these are ever opened or made into a hyperlink. */
export function isWebLink(link: string): boolean {
  return WEB_LINK.test(link);
}
