import { Children, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

/** Implements the subset of react-native-pager-view that the app uses. */
const ScrollViewPager = ({
  ref,
  initialPage = 0,
  scrollEnabled = true,
  onPageSelected,
  style,
  children,
}) => {
  const scrollViewRef = useRef(null);
  const positionRef = useRef(initialPage);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  useImperativeHandle(ref, () => {
    const setPage = (position) =>
      scrollViewRef.current.scrollTo({ x: position * width, animated: false });
    return { setPage, setPageWithoutAnimation: setPage };
  });

  useLayoutEffect(() => {
    scrollViewRef.current.scrollTo({ x: positionRef.current * width, animated: false });
  }, [width]);

  const handleScroll = ({ nativeEvent }) => {
    const position = Math.round(nativeEvent.contentOffset.x / width);
    if (width > 0 && position !== positionRef.current) {
      positionRef.current = position;
      onPageSelected?.({ nativeEvent: { position } });
    }
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollEnabled={scrollEnabled}
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      onScroll={handleScroll}
      style={style}
    >
      {Children.map(children, (page) => (
        <View style={{ width, height }}>{page}</View>
      ))}
    </ScrollView>
  );
};

export default ScrollViewPager;
