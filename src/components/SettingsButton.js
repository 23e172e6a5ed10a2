import { useNavigation } from '@react-navigation/native';
import IconButton from './IconButton';

const SettingsButton = () => {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cog-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
};

export default SettingsButton;
