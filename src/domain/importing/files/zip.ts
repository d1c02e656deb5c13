import { unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';
import { createDamagedFileError } from './importError';
import { checkUnpackedSize } from './limits';
import type { PickedFile } from './pickedFile';

/** Decides by a member's name without its folders, or by its whole path. */
type MemberTest = (name: string, path: string) => boolean;

function unzip(file: PickedFile, filter: (member: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(file.bytes, { filter });
  } catch {
    throw createDamagedFileError(file.name);
  }
}

function withoutFolders(path: string): string {
  return path.split(/[/\\]/).pop() ?? path;
}

/** Reads the ZIP's directory only. */
export function findZipMembers(file: PickedFile, isIncluded: MemberTest): UnzipFileInfo[] {
  const members: UnzipFileInfo[] = [];
  unzip(file, (member) => {
    const name = withoutFolders(member.name);
    // macOS packs a "._" sidecar, full of Finder's settings, beside each file.
    if (name && !name.startsWith('._') && isIncluded(name, member.name)) members.push(member);
    return false;
  });
  return members;
}

/** Unpacks only the members that pass `isIncluded`. Each is named without its folders. */
export function openZipMembers(
  file: PickedFile,
  isIncluded: MemberTest,
  megabytes?: number,
): (PickedFile & { path: string })[] {
  const members = findZipMembers(file, isIncluded);
  const unpackedSize = members.reduce((sum, member) => sum + member.originalSize, 0);
  checkUnpackedSize(file.name, unpackedSize, megabytes);
  const paths = new Set(members.map((member) => member.name));
  return Object.entries(unzip(file, (member) => paths.has(member.name))).map(([path, bytes]) => ({
    name: withoutFolders(path),
    path,
    bytes,
  }));
}
