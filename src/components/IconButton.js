import { tw } from '../utils/tw';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color, style, ...touchableProps }) => (
  <Touchable
    aria-label={label}
    style={[tw`items-center justify-center rounded-xl`, style]}
    {...touchableProps}
  >
    <Icon name={icon} color={color} />
  </Touchable>
);

export default IconButton;
