import { useNavigation } from '@react-navigation/native';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Replaces a premium screen on the free tier, as when the entitlement lapses while it is open. */
const LockedScreen = ({ title, message, upgradeReason }) => {
  const navigation = useNavigation();
  const openUpgrade = () => navigation.navigate('Upgrade', { reason: upgradeReason });

  return (
    <Screen title={title} footer={<Button label="See Premium" onPress={openUpgrade} />}>
      <EmptyState icon="lock" title="Part of Premium" message={message} />
    </Screen>
  );
};

export default LockedScreen;
