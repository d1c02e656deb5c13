import { DomUtils, ElementType } from 'htmlparser2';
import { isWebLink } from '@/utils/links';
import { SCORES, trimPunctuation } from '../candidates';
import { ownsSite, readSite, type Site } from '../site';
import {
  mergeHeaderCandidates,
  parseFactLine,
  parseHeadline,
  SEGMENT_SEPARATOR,
  type HeaderCandidates,
} from '../text/headline';
import { isHeaderPhrase, isNamePhrase, isTitlePhrase } from '../text/phrases';
import { collapseSpaces, getElementText, type HtmlDocument } from './elements';

export interface PageMetadata {
  /** The Open Graph title, then the document's. */
  titles: string[];
  /** The text of each `h1`. */
  headings: string[];
  siteName: string;
  site: Site;
  url?: string;
}

const CAREERS_SITE =
  /\b(?:careers?|jobs|work(?:ing)?|karriere|carrières?|empleo) (?:at|with|bei|chez|en) (.+)$|^(.+) (?:careers?|karriere)$/i;

/** `at` in a language that `parseHeadline` does not read: `bij Acme, Utrecht`. */
const PREPOSITION_AND_NAME = /^(?!in )\p{Ll}{1,6} ([^,|]+),?/u;
/** An employer keeps its jobs in a section or subdomain with such a name. A job board has no need. */
const CAREERS_URL = /\/(?:careers?|karriere|carrieres?|recrutement|join-us|work-with-us)[./]/;
const JOB_BOARD_NAME = /job|stellen|emploi|empleo|^\S+\.[a-z]{2,3}$/i;

export function readMetadata(document: HtmlDocument): PageMetadata {
  const elements = DomUtils.getElementsByTagName((name) => /^(?:meta|link)$/.test(name), document);
  const getContent = (key: string): string => {
    const attributes = elements
      .map(({ attribs }) => attribs)
      .find(({ property, name, rel }) => [property, name, rel].includes(key));
    return collapseSpaces(attributes?.content ?? attributes?.href ?? '');
  };
  const documentTitles = DomUtils.getElementsByTagName('title', document, true, 1);
  const siteName = getContent('og:site_name');
  const url = [getContent('canonical'), getContent('og:url')].find(isWebLink);
  const hostLabels = url?.split('/')[2]?.split('.') ?? [];
  const texts = DomUtils.filter(
    (node) => node.type === ElementType.Text && node.parent?.type === ElementType.Tag,
    document,
  ).map(DomUtils.textContent);
  return {
    titles: [...new Set([getContent('og:title'), ...documentTitles.map(getElementText)])].filter(
      Boolean,
    ),
    headings: DomUtils.getElementsByTagName('h1', document).map(getElementText).filter(Boolean),
    siteName,
    site: readSite(texts.join('\n'), [siteName, ...hostLabels.slice(0, -1)]),
    url,
  };
}

/** The `h1` that the page's title repeats is the job title, in any language. */
function findTitleHeading({ titles, headings, siteName }: PageMetadata): string | undefined {
  const repeated = headings.filter(
    (heading) => heading !== siteName && titles.some((title) => title.includes(heading)),
  );
  const hasKnownTitle = titles.some((title) => parseHeadline(title, 0));
  return (
    repeated.find(isTitlePhrase) ?? (hasKnownTitle ? undefined : repeated.find(isHeaderPhrase))
  );
}

function parsePageTitle(pageTitle: string, heading: string | undefined): HeaderCandidates {
  // A segment that ends in an ellipsis was cut short by the site.
  const title = pageTitle
    .split(SEGMENT_SEPARATOR)
    .filter((segment) => !/(?:\.{3}|…)$/.test(segment))
    .join(' | ');
  const headline = parseHeadline(title, SCORES.strong) ?? mergeHeaderCandidates([]);
  const namesEmployer = headline.employer.some(({ score }) => score >= SCORES.strong);
  if (!heading || namesEmployer || !pageTitle.includes(heading)) return headline;
  const rest = trimPunctuation(pageTitle.replace(heading, ''));
  return parseFactLine(rest.replace(PREPOSITION_AND_NAME, '$1 | '), SCORES.likely + 1);
}

/** Finds the title, employer and location in what a page calls itself. */
export function findMetadataCandidates(metadata: PageMetadata): HeaderCandidates {
  const { titles, siteName, site, url = '' } = metadata;
  const heading = findTitleHeading(metadata);
  const found = mergeHeaderCandidates(titles.map((title) => parsePageTitle(title, heading)));
  const careersSiteOwners = [siteName, ...titles]
    .flatMap((title) => title.split(SEGMENT_SEPARATOR))
    .flatMap((segment) => CAREERS_SITE.exec(segment)?.slice(1).find(Boolean) ?? [])
    .filter(isNamePhrase);

  // A site may be a job board, so its name needs the support of its URL or of the advert's text.
  const isOwnSite = CAREERS_URL.test(url);
  return {
    title: [...(heading ? [{ text: heading, score: SCORES.labelled }] : []), ...found.title],
    employer: [
      ...found.employer
        .filter(({ text }) => !CAREERS_SITE.test(text))
        .map(({ text, score }) => ({
          text,
          score:
            JOB_BOARD_NAME.test(text) ||
            (ownsSite(text, site) && score < SCORES.strong && !isOwnSite)
              ? Math.min(score, SCORES.possible)
              : score,
        })),
      ...careersSiteOwners.map((text) => ({ text, score: SCORES.strong })),
      ...(CAREERS_SITE.test(siteName) ? [] : parseFactLine(siteName, SCORES.weak).employer),
    ],
    location: found.location,
  };
}
