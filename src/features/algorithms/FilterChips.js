import { useWindowDimensions, View } from 'react-native';
import Chip from '../../components/Chip';
import { tw } from '../../utils/tw';
import { CATEGORIES } from './categories';
import { FAVORITES_FILTER_ID } from './useAlgorithmResults';

// On a narrower screen, Favorites is a star, so that all 5 chips fit in the row.
const MIN_WIDTH_FOR_FAVORITES_LABEL = 360;

/** At most 1 chip is selected. Pressing the selected one calls `onChange(null)`. */
const FilterChips = ({ filterId, onChange }) => {
  const { width } = useWindowDimensions();

  const getChipProps = (chipFilterId) => ({
    isSelected: chipFilterId === filterId,
    onPress: () => onChange(chipFilterId === filterId ? null : chipFilterId),
    style: tw`shrink grow gap-0 px-1`,
  });

  return (
    <View style={tw`flex-row gap-1.5 px-4 py-2`}>
      {Object.entries(CATEGORIES).map(([categoryId, { label }]) => (
        <Chip key={categoryId} label={label} {...getChipProps(categoryId)} />
      ))}
      {width < MIN_WIDTH_FOR_FAVORITES_LABEL ? (
        <Chip icon="star" aria-label="Favorites" {...getChipProps(FAVORITES_FILTER_ID)} />
      ) : (
        <Chip label="Favorites" {...getChipProps(FAVORITES_FILTER_ID)} />
      )}
    </View>
  );
};

export default FilterChips;
