// Real pages are scarce, so listings are set in the layouts that grammar/ describes.
import { join } from 'node:path';
import { KEY_GETTERS } from '@/domain/adverts/role/mentions';
import type { PhraseLabel } from '@/domain/adverts/role/role.types';
import { PHRASE_LABELS } from '@/domain/adverts/role/phrases';
import { namesJob } from '@/domain/importing/career/cv/vocabulary';
import { groupItems } from '@/utils/arrays';
import { memoizeByText } from '@/utils/memoize';
import { escapePattern } from '@/utils/text';
import { expandTemplate, readGrammar, type Slots } from '../grammar';
import { pickItem } from '../random';
import type { Corpus, Listing } from './corpus';
import { shortenEmployer, shortenTitle, type KnownPhrases } from './labelling';

interface GeneratedAdvert {
  html: string;
  /** What selecting the whole page would copy. */
  text: string;
  /** Those of the listing, and of the other jobs that the page shows. */
  phrases: KnownPhrases;
}

interface AdvertGenerator {
  generateAdvert: (rule: string, listing: Listing) => GeneratedAdvert;
  /** Returns `listing` with another title, employer and location. */
  renameListing: (listing: Listing) => Listing;
}

const UPPERCASE_SHARE = 0.04;
/** Names cross borders more often than titles do. */
const ENGLISH_SHARES: Record<PhraseLabel, number> = { title: 0, employer: 0.3, location: 0.1 };
const EXCERPT_SENTENCE_COUNT = 4;
const SENTENCE_BREAK = /\n|(?<=[a-z]{3}[.!]) (?=[A-Z])/;
/** A sentence that names nobody and no job. In German, its nouns have capitals. */
const FILLER = /^[A-Z][a-zß-ÿ ,'’-]{20,150}\.?$|^(?:Du|Sie|Wir bieten) [A-Za-zÄ-ü ,-]{20,150}\.?$/;
const MENU_ITEM = /^[A-Z][A-Za-z &]{2,28}$/;

/** A rule that a language lacks is taken from English. */
const loadGrammar = memoizeByText((language) =>
  readGrammar(
    ['layouts', 'contrasts', 'en', language].map((name) => join(__dirname, `grammar/${name}.txt`)),
  ),
);

function replaceName(text: string, name: string, replacement: string): string {
  return (
    text && text.replace(new RegExp(String.raw`\b${escapePattern(name)}`, 'gi'), () => replacement)
  );
}

function convertToText(html: string): string {
  return html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<\/?(?:h\d|div|nav|footer|span|img)\b[^>]*>/g, '\n');
}

function getHostLabel(name: string): string {
  return KEY_GETTERS.employer(name).replaceAll(' ', '');
}

function listListingSlots(
  { title, employer, text }: Listing,
  pickFiller: () => string,
  random: () => number,
): Slots {
  const name = shortenEmployer(employer);
  const coreTitle = shortenTitle(title);
  const sentences = text.split(SENTENCE_BREAK, EXCERPT_SENTENCE_COUNT);
  const namesEmployer = text.toLowerCase().includes(name.toLowerCase());
  return {
    title: random() < UPPERCASE_SHARE ? title.toUpperCase() : title,
    coreTitle,
    lowercaseTitle: coreTitle.toLowerCase(),
    employer,
    name,
    initials: name.includes(' ') ? name.replace(/[^A-Z]/g, '').slice(0, 4) : name,
    host: getHostLabel(employer),
    body: text,
    // A body without the listing's employer often names another, such as an agency's client.
    namingBody: namesEmployer ? text : () => sentences.map(pickFiller).join('\n'),
    excerpt: sentences.join('\n'),
    filler: pickFiller,
  };
}

export function createAdvertGenerator(corpus: Corpus, random: () => number): AdvertGenerator {
  const names = groupItems(
    [
      ...corpus.names,
      ...corpus.listings.flatMap((listing) =>
        PHRASE_LABELS.map((kind) => ({ language: listing.language, kind, text: listing[kind] })),
      ),
    ].filter(({ text }) => text !== ''),
    ({ language, kind }) => language + kind,
  );
  const fillers = groupItems(
    corpus.listings.flatMap(({ language, text }) =>
      text
        .split(SENTENCE_BREAK)
        .slice(EXCERPT_SENTENCE_COUNT)
        .filter((sentence) => FILLER.test(sentence))
        .slice(0, EXCERPT_SENTENCE_COUNT)
        .filter((sentence) => !namesJob(sentence))
        .map((sentence) => ({ language, sentence })),
    ),
    ({ language }) => language,
  );
  const menuItems = corpus.sites.flatMap(({ name, header, footer }) =>
    [...header, ...footer].filter((line) => MENU_ITEM.test(line) && !line.includes(name)),
  );

  function pickName(kind: PhraseLabel, language: string): string {
    const group = (random() < ENGLISH_SHARES[kind] ? 'en' : language) + kind;
    return pickItem(names.get(group) ?? [], random).text;
  }

  function renameListing(listing: Listing): Listing {
    const [title = '', employer = '', location = ''] = PHRASE_LABELS.map((kind) =>
      pickName(kind, listing.language),
    );
    const retitled = replaceName(listing.text, shortenTitle(listing.title), shortenTitle(title));
    const text = replaceName(
      retitled,
      shortenEmployer(listing.employer),
      shortenEmployer(employer),
    );
    return { ...listing, title, employer, location, text };
  }

  function generateAdvert(rule: string, listing: Listing): GeneratedAdvert {
    const { language, title, employer } = listing;
    const location = listing.location || pickName('location', language);
    const phrases = { title: [title], employer: [employer], location: [location] };
    const pickOtherName = (kind: PhraseLabel): string => {
      const name = pickName(kind, language);
      phrases[kind].push(name);
      return name;
    };
    const site = pickItem(corpus.sites, random);
    const adoptLines = (lines: readonly string[]): string =>
      replaceName(lines.join('\n'), site.name, shortenEmployer(employer));
    const grammar = loadGrammar(language);
    const jobBoard = expandTemplate('{boardPrefix}{boardSuffix}', grammar, random);
    const board = pickItem([jobBoard, site.name], random);
    const slots: Slots = {
      ...listListingSlots(
        listing,
        () => pickItem(fillers.get(language) ?? [], random).sentence,
        random,
      ),
      location,
      otherTitle: () => shortenTitle(pickOtherName('title')),
      otherEmployer: () => pickOtherName('employer'),
      otherName: () => shortenEmployer(pickOtherName('employer')),
      otherLocation: () => pickOtherName('location'),
      parent: pickOtherName('employer'),
      jobBoard,
      board,
      boardHost: getHostLabel(board),
      siteName: site.name,
      siteHeader: () => adoptLines(site.header),
      siteFooter: () => adoptLines(site.footer),
      repeatedMenu: site.header
        .filter((line) => !line.includes(site.name))
        .slice(0, 10)
        .join('\n'),
      siteMenuItem: () => pickItem(menuItems, random),
      number: () => String(10 + Math.floor(random() * 18)),
      space: ' ',
    };
    const markup = expandTemplate(`{${rule}}`, grammar, random, slots);
    return { html: markup.replaceAll('\n', '<br>'), text: convertToText(markup), phrases };
  }

  return { generateAdvert, renameListing };
}
