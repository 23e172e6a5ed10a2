import { tw } from '../utils/tw';
import AppText from './AppText';
import Card from './Card';

/** One labeled figure. Tiles in a row share its width equally. */
const StatTile = ({ label, value, color, style }) => (
  <Card
    accessible
    aria-label={`${label}: ${value}`}
    style={[tw`flex-1 items-center justify-center px-1 py-2`, style]}
  >
    <AppText variant="caption" color="muted" style={tw`text-center`}>
      {label}
    </AppText>
    <AppText
      variant="mono"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={tw`text-[18px] leading-[24px]`}
    >
      {value}
    </AppText>
  </Card>
);

export default StatTile;
