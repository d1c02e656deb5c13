import { fold } from './text';

/** Phone keyboards type a curly apostrophe, and people in a hurry type none. */
function searchable(text: string): string {
  return fold(text.replace(/['‘’]/g, ''));
}

/** A search for the records that have every word of a query, in any order. */
export function createSearch<Item extends object>(
  textsOf: (item: Item) => (string | undefined)[],
): (items: readonly Item[], query: string) => readonly Item[] {
  // A record keeps its identity until it changes, so each is folded once and not at each keystroke.
  const foldedTexts = new WeakMap<Item, string>();
  return (items, query) => {
    const words = searchable(query).match(/\S+/g);
    if (!words) return items;
    return items.filter((item) => {
      const text = foldedTexts.get(item) ?? searchable(textsOf(item).join('\n'));
      foldedTexts.set(item, text);
      return words.every((word) => text.includes(word));
    });
  };
}
