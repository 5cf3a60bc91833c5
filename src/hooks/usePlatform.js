import { createContext, useContext } from 'react';

export const PlatformContext = createContext(undefined);

/** The adapters for what differs between phone and desktop. */
export const usePlatform = () => useContext(PlatformContext);
