import { useRef, useState } from 'react';

// Less than this is only the padding below the last line of text.
const MIN_OVERFLOW_HEIGHT = 12;

/** Returns whether a ScrollView has content below its viewport, and the props that measure it. */
export const useScrollOverflow = () => {
  const metricsRef = useRef({ viewportHeight: Infinity, contentHeight: 0, offsetY: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);

  const updateMetrics = (changes) => {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { viewportHeight, contentHeight, offsetY } = metricsRef.current;
    setHasOverflow(contentHeight - offsetY - viewportHeight >= MIN_OVERFLOW_HEIGHT);
  };

  return {
    hasOverflow,
    scrollViewProps: {
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offsetY: nativeEvent.contentOffset.y }),
    },
  };
};
