import { useEffect } from 'react';
import { View } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import { ICON_BY_TONE } from './tones';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 10_000;

const Toast = ({ toast, onDismiss }) => {
  const { id, title, message, icon, tone = 'info', action } = toast;
  const durationMs = action || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;

  // An unlock arrives with the quiz explanation or the solve time that earned it.
  useAnnouncement([title, message], useServices().queueAnnouncement);

  useEffect(() => {
    const timeoutId = setTimeout(() => onDismiss(id), durationMs);
    return () => clearTimeout(timeoutId);
  }, [id, durationMs, onDismiss]);

  const handleActionPress = () => {
    onDismiss(id);
    action.onPress();
  };

  return (
    <View
      role="status"
      style={tw.style(
        `min-h-12 flex-row items-center gap-3 rounded-xl border border-${tone}/60 bg-raised px-3`,
      )}
    >
      <Icon name={icon ?? ICON_BY_TONE[tone]} color={tone} />
      <View style={tw`flex-1 py-2`}>
        {title && <AppText variant="label">{title}</AppText>}
        <AppText variant={title ? 'caption' : 'label'}>{message}</AppText>
      </View>
      {action && <Button variant="text" label={action.label} onPress={handleActionPress} />}
    </View>
  );
};

export default Toast;
