import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** What the entry point handed to App; see `createServices`. */
export const useServices = () => useContext(ServicesContext);
