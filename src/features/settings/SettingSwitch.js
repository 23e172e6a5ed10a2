import { Switch, View } from 'react-native';
import ListRow from '../../components/ListRow';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { useHaptics } from '../../hooks/useHaptics';
import { selectSettings } from '../../store/selectors';
import { COLORS, tw } from '../../utils/tw';

const TRACK_COLORS = { false: tw.color('muted/60'), true: COLORS.success };

/** The whole row is the switch for touch and screen readers; the native control only shows it. */
const SettingSwitch = ({ settingName, ...rowProps }) => {
  const isOn = useSelector((state) => selectSettings(state)[settingName]);
  const dispatch = useDispatch();
  const triggerHaptic = useHaptics();

  const toggleSetting = () => {
    dispatch({ type: 'settingsChanged', settings: { [settingName]: !isOn } });
    triggerHaptic('selection');
  };

  return (
    <ListRow role="switch" aria-checked={isOn} onPress={toggleSetting} {...rowProps}>
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch
          value={isOn}
          trackColor={TRACK_COLORS}
          thumbColor={COLORS.foreground}
          ios_backgroundColor={TRACK_COLORS.false}
        />
      </View>
    </ListRow>
  );
};

export default SettingSwitch;
