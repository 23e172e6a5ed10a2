import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { COLORS } from '../utils/tw';

/** Hidden from screen readers: the enclosing control carries the label. `color` is a token name. */
const Icon = ({ name, size = 24, color = 'foreground', style }) => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={COLORS[color]} style={style} />
);

export default Icon;
