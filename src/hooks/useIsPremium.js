import { useSelector } from '../contexts/StoreContext';
import { selectIsPremium } from '../store/selectors';

export const useIsPremium = () => useSelector(selectIsPremium);
