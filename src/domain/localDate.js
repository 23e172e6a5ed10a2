import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar date of `date` in the device's time zone, as `YYYY-MM-DD`. */
export const formatLocalDate = (date) => formatISO(date, { representation: 'date' });
