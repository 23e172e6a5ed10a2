import { ScrollView, View } from 'react-native';
import Chip from '../../components/Chip';
import { tw } from '../../utils/tw';
import { CATEGORIES } from './categories';
import { FAVORITES_FILTER_ID } from './useAlgorithmResults';

const FILTERS = [
  ...Object.entries(CATEGORIES).map(([id, { label }]) => ({ id, label })),
  { id: FAVORITES_FILTER_ID, label: 'Favorites' },
];

/** At most 1 chip is selected. Pressing the selected one calls `onChange(null)`. */
const FilterChips = ({ filterId, onChange }) => (
  <View>
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={tw`grow gap-1.5 px-4 py-2`}
    >
      {FILTERS.map(({ id, label }) => (
        <Chip
          key={id}
          label={label}
          isSelected={id === filterId}
          onPress={() => onChange(id === filterId ? null : id)}
          style={tw`grow px-2`}
        />
      ))}
    </ScrollView>
  </View>
);

export default FilterChips;
