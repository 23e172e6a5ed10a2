import { TextInput, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { COLORS, tw } from '../utils/tw';
import AppText, { MAX_FONT_SCALE } from './AppText';

const TextField = ({ label, errorMessage, style, ...inputProps }) => {
  useAnnouncement([errorMessage]);

  return (
    <View style={tw`gap-1.5`}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={COLORS.muted}
        selectionColor={tw.color('primary/50')}
        cursorColor={COLORS.primary}
        selectionHandleColor={COLORS.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          tw`min-h-12 rounded-xl border bg-background px-3.5 font-regular text-[16px] text-foreground`,
          errorMessage ? tw`border-danger` : tw`border-muted/50`,
          style,
        ]}
        {...inputProps}
      />
      {errorMessage && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
};

export default TextField;
