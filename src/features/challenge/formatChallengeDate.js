import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats `2027-01-08` as `Fri 8 January 2027`. */
export const formatChallengeDate = (date) => format(parseISO(date), 'EEE d MMMM yyyy');
