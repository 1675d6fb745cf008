import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

export function useStores() {
  return useContext(StoresContext);
}

/** Subscribes to the part of the store named `storeName` that `selector` returns. */
export function useStoreState(storeName, selector) {
  return useStore(useStores()[storeName], selector);
}

export function useSetting(name) {
  return useStoreState('settings', (settings) => settings[name]);
}

/** Returns a function that saves settings and resolves to whether it did, showing any failure. */
export function useUpdateSettings() {
  const { notices, settings } = useStores();
  return (changes) => notices.reportFailure(settings.update(changes));
}
