import { ImportError } from '../../files/importError';
import type { PickedFile } from '../../files/pickedFile';
import { findZipMembers, openZipMembers } from '../../files/zip';

const NOTION_PART = /Part-\d+\.zip$/i;
const LINKEDIN_SIGN = /^(?:Profile|Connections|Positions|messages)\.csv$/i;

/** The first of these that a ZIP holds says what it is. Notion's `_all` ignores the view's filter. */
const KNOWN_MEMBERS = [
  /^(?:Job Applications|Saved Jobs)(?:_\d+)?\.csv$/i,
  /^USER_JOBS_.*\.csv$/i,
  /_all\.csv$/i,
];
const ANY_TABLE = /\.[ct]sv$/i;

function tablesIn(zip: PickedFile): PickedFile[] {
  const holds = (pattern: RegExp): boolean =>
    findZipMembers(zip, (name) => pattern.test(name)).length > 0;
  // LinkedIn's other files hold messages and other people's details, and are never opened.
  const memberPattern = KNOWN_MEMBERS.find(holds) ?? (holds(LINKEDIN_SIGN) ? undefined : ANY_TABLE);
  return memberPattern ? openZipMembers(zip, (name) => memberPattern.test(name)) : [];
}

/** The lists of applications in a ZIP, in the order of their names. */
export function trackerFilesIn(zip: PickedFile): PickedFile[] {
  // Notion wraps its export in a second ZIP.
  const [inner = zip] = openZipMembers(zip, (name) => NOTION_PART.test(name));
  const files = tablesIn(inner);
  if (files.length > 0) return files.sort((a, b) => (a.name < b.name ? -1 : 1));
  throw new ImportError(
    `“${zip.name}” holds no list of applications or saved jobs. From LinkedIn, ask for the larger ` +
      'data archive. Otherwise unpack the ZIP and choose the spreadsheet inside.',
  );
}
