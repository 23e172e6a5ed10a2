import { useSelector } from '../contexts/StoreContext';
import { selectLocalDate } from '../store/selectors';

/** Returns today as `YYYY-MM-DD`. It updates at midnight and when the app returns to foreground. */
export const useLocalDate = () => useSelector(selectLocalDate);
