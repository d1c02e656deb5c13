import { DomUtils, ElementType } from 'htmlparser2';
import { groupItems } from '@/utils/arrays';
import { isWebLink } from '@/utils/links';
import type { LineSource, SourceLine } from '../role/role.types';
import { COPYRIGHT_NOTICE, JOB_BOARD_LINK } from '../role/sourceLines';
import { collapseSpaces, type HtmlDocument, type HtmlElement } from './elements';

/** By an element's tag, or by the name of a `meta` or `link`. */
const NAMED_SOURCES = new Map<string | undefined, LineSource>([
  ['title', 'pageTitle'],
  ['h1', 'h1'],
  ['h2', 'h2'],
  ['og:title', 'sharedTitle'],
  ['og:site_name', 'siteName'],
  ['og:description', 'summary'],
  ['description', 'summary'],
  ['canonical', 'url'],
  ['og:url', 'url'],
]);
const TEXT_NODE = ElementType.Text;
const TITLE_CLASS = /(?:job|position|posting|vacancy)\W?_*(?:title|name)/i;
const EMPLOYER_CLASS = /company|employer|organi[sz]ation/i;
const MAX_ELEMENT_COUNT = 4;
/** An element with more children is a section, and not one value. */
const MAX_VALUE_CHILD_COUNT = 3;
const MAX_TEXT_LENGTH = 200;

function classifyElement({ name, attribs, children }: HtmlElement): LineSource | undefined {
  if (name === 'meta' || name === 'link')
    return NAMED_SOURCES.get(attribs.property ?? attribs.name ?? attribs.rel);
  if (name === 'img') return /logo/i.test(Object.values(attribs).join()) ? 'logo' : undefined;
  if (NAMED_SOURCES.has(name) || name === 'script' || name === 'style')
    return NAMED_SOURCES.get(name);
  let ownText = '';
  for (const child of children) if (child.type === TEXT_NODE) ownText += child.data;
  if (COPYRIGHT_NOTICE.test(ownText)) return 'copyright';
  if (JOB_BOARD_LINK.test(ownText)) return 'menu';
  const isNamed = 'class' in attribs || 'id' in attribs || 'data-testid' in attribs;
  if (!isNamed || children.length > MAX_VALUE_CHILD_COUNT) return undefined;
  const names = `${attribs.class ?? ''},${attribs.id ?? ''},${attribs['data-testid'] ?? ''}`;
  if (TITLE_CLASS.test(names)) return 'titleElement';
  return EMPLOYER_CLASS.test(names) ? 'employerElement' : undefined;
}

function readElement(element: HtmlElement): string {
  const { content, alt, href } = element.attribs;
  const texts = DomUtils.getElementsByTagType(TEXT_NODE, element).map(DomUtils.textContent);
  return collapseSpaces(
    content ?? alt ?? (element.name === 'link' ? (href ?? '') : texts.join(' ')),
  );
}

/** Returns the texts by which a page names itself, its job or its owner. */
export function readMetadata(document: HtmlDocument): SourceLine[] {
  const elements = DomUtils.findAll((element) => classifyElement(element) !== undefined, document);
  return [...groupItems(elements, classifyElement)].flatMap(([source, group]) => {
    if (!source) return [];
    // A later `title` is that of an icon.
    const texts = group.slice(0, source === 'pageTitle' ? 1 : MAX_ELEMENT_COUNT).map(readElement);
    return [...new Set(texts)]
      .filter(source === 'url' ? isWebLink : Boolean)
      .map((text) => ({ text: source === 'url' ? text : text.slice(0, MAX_TEXT_LENGTH), source }));
  });
}
