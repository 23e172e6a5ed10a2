import { useSelector } from '../../contexts/StoreContext';
import { selectAchievementProgress } from '../../store/selectors';
import { formatNumber } from '../../utils/formatCount';

/** Returns `{ fraction, progressText, unlockedAt }`; `unlockedAt` is null while locked. */
export const useAchievementProgress = ({ id, target }) => {
  const progress = useSelector((state) => selectAchievementProgress(state)[id]);
  const { value = 0, unlockedAt = null } = progress ?? {};
  const progressText = `${formatNumber(value)} of ${formatNumber(target)}`;
  return { fraction: value / target, progressText, unlockedAt };
};
