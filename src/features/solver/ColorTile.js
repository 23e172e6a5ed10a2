import { View } from 'react-native';
import AppText from '../../components/AppText';
import { COLOR_LETTER_BY_FACE } from '../../cube/colors';
import { useCubeTheme } from '../../hooks/useCubeTheme';
import { tw } from '../../utils/tw';

/** A facelet color with its letter; gray when `color` is unset. */
const ColorTile = ({ color, fontSize, style }) => {
  const { colors } = useCubeTheme();

  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center`,
        { backgroundColor: colors[color] ?? colors.dimmed },
        style,
      ]}
    >
      <AppText
        variant="heading"
        allowFontScaling={false}
        style={{ color: colors.letter, fontSize, lineHeight: fontSize * 1.2 }}
      >
        {COLOR_LETTER_BY_FACE[color]}
      </AppText>
    </View>
  );
};

export default ColorTile;
