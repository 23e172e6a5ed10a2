import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import SpeedSlider from '../../components/SpeedSlider';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { selectSettings } from '../../store/selectors';
import { tw } from '../../utils/tw';

const SpeedSetting = () => {
  const settings = useSelector(selectSettings);
  const dispatch = useDispatch();

  return (
    <Card style={tw`pb-1 pt-2.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Icon name="play-speed" color="muted" />
        <View style={tw`flex-1`}>
          <AppText variant="label">Animation speed</AppText>
          <AppText variant="caption" color="muted">
            Default for every 3D cube
          </AppText>
        </View>
      </View>
      <SpeedSlider
        value={settings.speed}
        onChange={(speed) => dispatch({ type: 'settingsChanged', settings: { speed } })}
      />
    </Card>
  );
};

export default SpeedSetting;
