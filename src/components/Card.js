import { View } from 'react-native';
import { tw } from '../utils/tw';
import Touchable from './Touchable';

/** A bordered surface. It is a button when `onPress` is set. */
const Card = ({ style, ...containerProps }) => {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[tw`rounded-xl border border-border bg-surface p-3.5`, style]}
      {...containerProps}
    />
  );
};

export default Card;
