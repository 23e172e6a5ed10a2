import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { tw } from '../utils/tw';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Blocks touches on its earlier siblings for a moment after it mounts. Where a press replaces the
 * controls, the second tap of a double tap then cannot press a new one. A new `key` restarts it.
 */
const DoubleTapGuard = () => {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isBlocking && <View collapsable={false} style={tw`absolute inset-0`} />;
};

export default DoubleTapGuard;
