// The owner of a page is the employer, unless the page is a job board's.
import { getNameKey } from './mentions/employerMentions';

export interface Site {
  ownerKeys: string[];
  isJobBoard: boolean;
}

const COPYRIGHT_OWNER =
  /(?:©|Copyright)[\s©\d,–-]{1,40}(?!All )(\w[^\n|.,©]{1,50}?)(?= All | \d|[\n|.,]|$)/g;
/** Only a job board has menu items for employers. */
const JOB_BOARD_LINK =
  /^ *(?:(?:for |f[uü]r |espace |acceso )?(?:employers|recruiters|arbeitgeber|recruteurs?|empresas)|(?:post|advertise) (?:a |your )?jobs?|company (?:reviews|profiles|a-z)|(?:\w+ )?companies)\b.{0,12}$/im;
const MIN_PREFIX_LENGTH = 4;

/** `text` includes the page's menus and footer. `names` are those that its metadata gives the site. */
export function readSite(text: string, names: readonly string[] = []): Site {
  const owners = [...text.matchAll(COPYRIGHT_OWNER)].map(([, owner = '']) => owner);
  return {
    ownerKeys: [...names, ...owners].map(getNameKey),
    isJobBoard: JOB_BOARD_LINK.test(text) || owners.some((owner) => /job/i.test(owner)),
  };
}

export function ownsSite(name: string, { ownerKeys }: Site): boolean {
  const key = getNameKey(name);
  return ownerKeys.some((ownerKey) =>
    key.length < MIN_PREFIX_LENGTH ? ownerKey === key : ownerKey.startsWith(key),
  );
}
