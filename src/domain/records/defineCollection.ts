import type { CollectionDefinition, Identified } from '../../types/records.types';

type Options<Item extends Identified> = Omit<
  CollectionDefinition<Item>,
  'path' | 'parent' | 'onlyId' | 'writer'
> &
  Partial<Pick<CollectionDefinition, 'writer'>>;

/** A collection directly under the account, which its owner writes unless `writer` is set. */
export function defineCollection<Item extends Identified>(
  options: Options<Item>,
): CollectionDefinition<Item> {
  return { writer: 'owner', ...options, path: options.name };
}

export function defineNestedCollection<Item extends Identified>(
  parent: string,
  options: Options<Item>,
): (parentId: string) => CollectionDefinition<Item> {
  return (parentId) => ({
    ...defineCollection(options),
    parent,
    path: `${parent}/${parentId}/${options.name}`,
  });
}

/** A root collection of the server's, of which a user may read one document. */
export function defineDocument<Item extends Identified>(
  options: Options<Item>,
): (id: string) => CollectionDefinition<Item> {
  return (id) => ({ ...options, writer: 'server', path: `/${options.name}`, onlyId: id });
}
