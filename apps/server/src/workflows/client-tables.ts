import { bookings } from '../db/tables/bookings';
import { clientNotes } from '../db/tables/clients';
import { messages } from '../db/tables/messages';
import { suggestions } from '../db/tables/suggestions';
import { designRequests, walkIns } from '../db/tables/trades';

// Every table with a `clientId` column is in one of these lists.

/** Rows that the client took part in. */
export const HISTORY_TABLES = [bookings, designRequests, messages];

/** Rows that only the pro sees. */
export const PRIVATE_TABLES = [clientNotes, suggestions, walkIns];
