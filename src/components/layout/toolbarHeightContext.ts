import { createContext, type Dispatch, type SetStateAction } from 'react';

/** Updates a `Screen`'s record of the height of each of its `BottomToolbar`s, by id. */
export const ToolbarHeightContext = createContext<
  Dispatch<SetStateAction<Record<string, number>>> | undefined
>(undefined);
