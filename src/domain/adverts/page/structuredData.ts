// Reads JSON-LD and microdata into one shape: schema.org items as plain objects.
import { DomUtils } from 'htmlparser2';
import { isFields } from '../../records/fields';
import type { HtmlDocument, HtmlElement } from './elements';

export type SchemaItem = Record<string, unknown>;

/** Tolerates what search engines tolerate: CDATA wrappers, raw line breaks and trailing commas. */
function parseJsonLd(source: string): unknown {
  const json = source
    .replace(/(?:\/[/*] ?)?(?:<!\[CDATA\[|\]\]>)(?: ?\*\/)?/g, '')
    .replace(/\p{Cc}/gu, ' ')
    .replace(/(?<=["\]}\d]), *(?=[\]}])/g, '')
    .trim()
    .replace(/;$/, '');
  try {
    return JSON.parse(json);
  } catch {
    // The page's metadata and text are read instead.
    return undefined;
  }
}

function collectItems(value: unknown): SchemaItem[] {
  if (Array.isArray(value)) return value.flatMap(collectItems);
  return isFields(value) ? [value, ...Object.values(value).flatMap(collectItems)] : [];
}

function findPropertyElements(scope: HtmlElement): HtmlElement[] {
  return scope.children.flatMap((child) => {
    if (!('attribs' in child)) return [];
    const descendants = 'itemscope' in child.attribs ? [] : findPropertyElements(child);
    return child.attribs.itemprop ? [child, ...descendants] : descendants;
  });
}

function readPropertyValue(element: HtmlElement): unknown {
  if ('itemscope' in element.attribs && findPropertyElements(element).length > 0)
    return readMicrodataItem(element);
  const { content, datetime, href, itemprop } = element.attribs;
  return content ?? datetime ?? (itemprop === 'url' ? href : DomUtils.getInnerHTML(element));
}

function readMicrodataItem(scope: HtmlElement): SchemaItem {
  const valuesByName = new Map<string, unknown[]>([['@type', [scope.attribs.itemtype]]]);
  for (const element of findPropertyElements(scope)) {
    for (const name of element.attribs.itemprop?.split(' ') ?? [])
      valuesByName.set(name, [...(valuesByName.get(name) ?? []), readPropertyValue(element)]);
  }
  return Object.fromEntries(valuesByName);
}

export function isJobPosting(item: SchemaItem): boolean {
  return [item['@type']].flat().some((type) => /(?:^|[/:])JobPosting\/?$/i.test(String(type)));
}

/** Returns every JSON-LD item of `document`, nested ones included, then its microdata postings. */
export function findSchemaItems(document: HtmlDocument): SchemaItem[] {
  const scripts = DomUtils.findAll(
    ({ name, attribs }) => name === 'script' && /ld\+json/i.test(attribs.type ?? ''),
    document,
  );
  const scopes = DomUtils.findAll(
    ({ attribs }) => 'itemtype' in attribs && isJobPosting({ '@type': attribs.itemtype }),
    document,
  );
  return [
    ...scripts.flatMap((script) => collectItems(parseJsonLd(DomUtils.textContent(script)))),
    ...scopes.map(readMicrodataItem),
  ];
}
