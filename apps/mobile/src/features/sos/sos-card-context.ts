import { createContext } from 'react';

/** Whether the card of `SosLayer` covers the screens, which keep their navigation focus beneath it. */
export const IsSosCardOpenContext = createContext(false);
