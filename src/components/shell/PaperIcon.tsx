import type { ReactElement } from 'react';
import firstLoadPaths from '~/assets/icons/firstLoadPaths.json';
import { Glyph } from './Glyph';

interface Props {
  name: string;
  size: number;
  color?: string;
}

let pathsByName: Record<string, string | undefined> = firstLoadPaths;

/** Replaces the first load's few icons with all of them. */
export function provideIconPaths(paths: Record<string, string>): void {
  pathsByName = paths;
}

export function PaperIcon({ name, size, color }: Props): ReactElement {
  const path = pathsByName[name];
  if (!path) console.error(`The icon "${name}" is not shipped. Add it: npm run icons -- ${name}`);
  return <Glyph path={path ?? ''} size={size} color={color} />;
}
