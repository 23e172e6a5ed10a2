import { TextInput, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { COLORS, tw } from '../../utils/tw';

const SearchField = ({ query, onChange, onFocusChange }) => (
  <View style={tw`mx-4 justify-center`}>
    <TextInput
      role="searchbox"
      aria-label="Search algorithms"
      placeholder="Name, number or moves"
      value={query}
      onChangeText={onChange}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      keyboardAppearance="dark"
      placeholderTextColor={COLORS.muted}
      selectionColor={COLORS.primary}
      style={[
        tw`min-h-12 rounded-xl border border-border bg-surface pl-11 font-regular text-[16px] text-foreground`,
        query !== '' && tw`pr-11`,
      ]}
    />
    <View style={tw`pointer-events-none absolute left-3`}>
      <Icon name="magnify" color="muted" />
    </View>
    {query !== '' && (
      <IconButton
        icon="close-circle"
        label="Clear search"
        color="muted"
        onPress={() => onChange('')}
        style={tw`absolute right-0`}
      />
    )}
  </View>
);

export default SearchField;
