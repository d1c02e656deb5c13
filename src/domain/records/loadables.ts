import type { Loadable } from '../../types/records.types';

type ValuesOf<Parts> = {
  [Name in keyof Parts]: Extract<Parts[Name], { state: 'ready'; value: unknown }>['value'];
};

/** Ready when every part is, and otherwise in the state of the part that is worst off. */
export function allLoaded<Parts extends Record<string, Loadable<unknown>>>(
  parts: Parts,
): Loadable<ValuesOf<Parts>> {
  const entries = Object.entries(parts);
  for (const state of ['failed', 'unavailable', 'loading']) {
    const part = entries.find(([, each]) => each.state === state)?.[1];
    if (part && part.state !== 'ready') return part;
  }
  return {
    state: 'ready',
    value: Object.fromEntries(entries.map(([name, { value }]) => [name, value])) as ValuesOf<Parts>,
  };
}
