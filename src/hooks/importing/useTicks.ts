import { useCallback, useState } from 'react';

interface Ticks {
  /** Only what the user has ticked or unticked, so the rest follows what is found about it. */
  chosen: ReadonlyMap<string, boolean>;
  tick: (keys: readonly string[], ticked: boolean) => void;
}

export function useTicks(): Ticks {
  const [chosen, setChosen] = useState<Ticks['chosen']>(new Map());
  const tick = useCallback<Ticks['tick']>(
    (keys, ticked) =>
      setChosen((before) => new Map([...before, ...keys.map((key) => [key, ticked] as const)])),
    [],
  );
  return { chosen, tick };
}
