import { createContext, useContext } from 'react';

/** Holds a function that goes to one of the app's links, as a tapped notification or address does. */
export const OpenLinkContext = createContext(null);

export const useOpenLink = () => useContext(OpenLinkContext);
