import {createContext, useContext} from 'react';

export const StoreContext = createContext(null);

/** Returns the root store. */
export function useStores() {
  return useContext(StoreContext);
}

export function useServices() {
  return useStores().services;
}
