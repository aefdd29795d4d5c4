import { createContext, useContext } from 'react';

/** Inside the practice room, the names of the controls that a lesson points at. Null outside it. */
export const SpotsContext = createContext(null);

export default function useInPractice() {
  return useContext(SpotsContext) !== null;
}

/** What every sheet shows above its title, since a sheet covers the room's own bar. */
export const SheetMarkContext = createContext(null);
