import { DomUtils } from 'htmlparser2';
import { convertHtmlToText, getElementText, type HtmlDocument, type HtmlElement } from './elements';

const NON_CONTENT_TAG =
  /^(?:head|title|script|style|noscript|template|svg|iframe|nav|footer|dialog|button|select|textarea|label)$/;
const NON_CONTENT_ROLE = /^(?:navigation|contentinfo|(?:alert)?dialog|search|menu)$/;
const CONSENT_NAME = /cookie|consent/i;
const HIDDEN_STYLE = /display: ?none/;
const BLOCK_TAG = /^(?:main|article|header|aside|dl|dt|dd|form|fieldset|table|figure|address)$/;
/** A list with more of its text in links than this is a menu, or a list of other jobs. */
const MAX_LINK_DENSITY = 0.6;
const MIN_ROW_LINK_COUNT = 4;
const MIN_MAIN_TEXT_LENGTH = 400;

function isLinkList(element: HtmlElement): boolean {
  if (element.name !== 'ul' && element.name !== 'ol') return false;
  const items = DomUtils.getElementsByTagName('li', element.children, false);
  const isCard = (item: HtmlElement): boolean =>
    DomUtils.existsOne(({ name }) => name === 'a', item.children) &&
    DomUtils.existsOne(({ name }) => /^h\d$/.test(name), item.children);
  const linkText = DomUtils.getElementsByTagName('a', element).map(getElementText).join(' ');
  return (
    linkText.length > MAX_LINK_DENSITY * getElementText(element).length ||
    (items.length > 1 && items.every(isCard))
  );
}

/** Older pages set a menu as links with only separators between them. */
function isLinkRow({ children }: HtmlElement): boolean {
  const isLink = (child: HtmlElement['children'][number]): boolean =>
    'name' in child && child.name === 'a';
  return (
    children.filter(isLink).length >= MIN_ROW_LINK_COUNT &&
    children.every((child) => isLink(child) || !/\w/.test(DomUtils.textContent(child)))
  );
}

function isConsentBanner(element: HtmlElement): boolean {
  const { id = '', class: className = '' } = element.attribs;
  // The page's outer elements often carry a class that records the visitor's consent.
  return (
    CONSENT_NAME.test(id + className) &&
    !/^(?:html|body)$/.test(element.name) &&
    !DomUtils.existsOne(({ name }) => name === 'h1' || name === 'main', element.children)
  );
}

function isNonContent(element: HtmlElement): boolean {
  const { role = '', style = '', hidden } = element.attribs;
  return (
    NON_CONTENT_TAG.test(element.name) ||
    NON_CONTENT_ROLE.test(role) ||
    HIDDEN_STYLE.test(style) ||
    hidden !== undefined ||
    isConsentBanner(element) ||
    isLinkList(element) ||
    isLinkRow(element)
  );
}

/** A block of `span`s with no text between them is a row of separate facts. */
function isFactRow({ name, children }: HtmlElement): boolean {
  return (
    /^(?:div|td|h\d)$/.test(name) &&
    children.every((child) =>
      'attribs' in child
        ? !/^(?:b|strong|em|u|br)$/.test(child.name)
        : !DomUtils.textContent(child).trim(),
    )
  );
}

function emptyNonContent(document: HtmlDocument): void {
  const parents: (HtmlDocument | HtmlElement)[] = [document];
  for (const { children } of parents)
    for (const child of children) {
      if (!('attribs' in child)) continue;
      // `removeElement` would take quadratic time among many siblings.
      if (isNonContent(child)) child.children = [];
      else parents.push(child);
    }
}

/** Returns the page's text without navigation, banners and forms. Empties those in `document`. */
export function extractMainText(document: HtmlDocument): string {
  emptyNonContent(document);
  const blocks = [
    ...DomUtils.findAll(isFactRow, document).flatMap(({ children }) =>
      DomUtils.getElementsByTagName((name) => name === 'span' || name === 'a', children, false),
    ),
    ...DomUtils.getElementsByTagName((name) => BLOCK_TAG.test(name), document),
  ];
  const main = DomUtils.findAll(
    ({ name, attribs }) => name === 'main' || attribs.role === 'main',
    document,
  ).find((element) => getElementText(element).length >= MIN_MAIN_TEXT_LENGTH);
  for (const block of blocks) block.name = 'div';
  return convertHtmlToText(DomUtils.getInnerHTML(main ?? document));
}
