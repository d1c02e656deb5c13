/** The first letters of the first and last words of `name`, or else the first letter of `email`. */
export function getInitials(name: string | undefined, email: string): string {
  // Text after a comma is a credential or suffix, as in "Amara Okafor, RN".
  const words = (name ?? '').replace(/,.*/, '').split(/\s+/);
  const [first, ...rest] = words.flatMap((word) => /^\p{L}\p{M}*/u.exec(word)?.[0] ?? []);
  return (first ? first + (rest.at(-1) ?? '') : email.charAt(0)).toUpperCase();
}
