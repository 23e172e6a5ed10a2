import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Icon from './Icon';
import { ICON_BY_TONE } from './tones';

/** An inline message. With `isAlert`, screen readers announce it when it appears. */
const Notice = ({ tone = 'info', icon, title, message, isAlert = false, children, style }) => {
  useAnnouncement(isAlert ? [title, message] : []);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        tw.style(`flex-row gap-2.5 rounded-xl border border-${tone}/40 bg-${tone}/10 p-3`),
        style,
      ]}
    >
      <Icon name={icon ?? ICON_BY_TONE[tone]} size={20} color={tone} />
      <View style={tw`flex-1 gap-1`}>
        {title && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        {message && <AppText style={tw`text-[14px] leading-[20px]`}>{message}</AppText>}
        {children}
      </View>
    </View>
  );
};

export default Notice;
