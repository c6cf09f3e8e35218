import { createContext } from 'react';

/** True inside a sheet, where a text field must report its focus so the sheet avoids the keyboard. */
export const SheetContext = createContext(false);
