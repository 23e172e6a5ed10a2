import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_HEIGHT = 700;

/** Returns true on a short screen, where layouts trade spacing for content. */
export const useIsCompact = () => useWindowDimensions().height < COMPACT_MAX_HEIGHT;
