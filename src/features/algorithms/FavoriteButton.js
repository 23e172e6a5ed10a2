import IconButton from '../../components/IconButton';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { useHaptics } from '../../hooks/useHaptics';
import { selectFavoriteIds } from '../../store/selectors';

const FavoriteButton = ({ algorithm, style }) => {
  const dispatch = useDispatch();
  const triggerHaptic = useHaptics();
  const isChecked = useSelector((state) => selectFavoriteIds(state).includes(algorithm.id));

  const handlePress = () => {
    triggerHaptic('selection');
    dispatch({ type: 'favoriteToggled', algorithmId: algorithm.id });
  };

  return (
    <IconButton
      role="checkbox"
      label={`Favorite ${algorithm.name}`}
      aria-checked={isChecked}
      icon={isChecked ? 'star' : 'star-outline'}
      color={isChecked ? 'primary' : 'muted'}
      onPress={handlePress}
      style={style}
    />
  );
};

export default FavoriteButton;
