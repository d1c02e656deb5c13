import { strFromU8 } from 'fflate';
import { Parser } from 'htmlparser2';

/** A workbook's XML files by their path. */
export type WorkbookParts = ReadonlyMap<string, Uint8Array>;

export type Attributes = Partial<Record<string, string>>;

interface XmlVisitor {
  onOpen?: (tag: string, attributes: Attributes) => void;
  /** `text` is the content of an element that has no children. */
  onClose?: (tag: string, text: string) => void;
}

/** Excel writes a character that XML forbids as `_x000D_`. */
const ESCAPED_CHARACTER = /_x([\dA-Fa-f]{4})_/g;

function removePrefix(tag: string): string {
  return tag.slice(tag.indexOf(':') + 1);
}

function unescapeText(text: string): string {
  return text.replace(ESCAPED_CHARACTER, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

export function walkPart(part: Uint8Array | undefined, { onOpen, onClose }: XmlVisitor): void {
  if (!part) return;
  let text = '';
  // `rPh` holds a Japanese cell's pronunciation, which is not part of its value.
  let isPhonetic = false;
  const onopentag = (name: string, attributes: Attributes): void => {
    const tag = removePrefix(name);
    if (tag === 'rPh') isPhonetic = true;
    text = '';
    onOpen?.(tag, attributes);
  };
  const onclosetag = (name: string): void => {
    const tag = removePrefix(name);
    if (!isPhonetic) onClose?.(tag, unescapeText(text));
    if (tag === 'rPh') isPhonetic = false;
    text = '';
  };
  const ontext = (chunk: string): void => {
    text += chunk;
  };
  new Parser({ onopentag, onclosetag, ontext }, { xmlMode: true }).end(strFromU8(part));
}

/** Returns the targets of the part at `path`, by relationship id. */
export function readRelationships(
  parts: WorkbookParts,
  path: string,
): Map<string | undefined, string> {
  const targets = new Map<string | undefined, string>();
  const directoryEnd = path.lastIndexOf('/');
  walkPart(parts.get(`${path.slice(0, directoryEnd)}/_rels${path.slice(directoryEnd)}.rels`), {
    onOpen: (_, { Id, Target }) => Target && targets.set(Id, Target),
  });
  return targets;
}
