import { createContext } from 'react';

/** Inside a `Sheet`, its `{footerName, scrollToTop}`; otherwise null. */
export const SheetContext = createContext(null);
