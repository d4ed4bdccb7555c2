import { createContext } from 'react';

/** The organisation's IANA time zone. It defines "today" and every time shown. */
export const TimezoneContext = createContext('UTC');
