/** Returns the host of an http(s) `link` without `www.`, for display in place of a long URL. */
export function formatLinkHost(link: string): string {
  return link.replace(/^https?:\/\/(www\.)?/, '').replace(/[/?#].*$/, '');
}
