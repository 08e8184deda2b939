import { useEffect, useRef, type PropsWithChildren } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type ScrollViewInstance,
} from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

const MAX_ZOOM_SCALE = 4;
const DOUBLE_TAP_ZOOM_SCALE = 2.5;
const CLOSE_PULL_DISTANCE = 80;

interface ZoomablePageProps {
  /** A page that is not current is zoomed out. */
  isCurrent: boolean;
  onPullDown: () => void;
}

/** One screen of content in iOS's own zooming scroll view: pinch, double tap and pull down. */
export function ZoomablePage({
  isCurrent,
  onPullDown,
  children,
}: PropsWithChildren<ZoomablePageProps>) {
  const { width, height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const isZoomedRef = useRef(false);

  useEffect(() => {
    if (isCurrent || !isZoomedRef.current) return;
    scrollViewRef.current?.scrollResponderZoomTo({ x: 0, y: 0, width, height, animated: false });
  }, [isCurrent, width, height]);

  function toggleZoom({ x, y }: { x: number; y: number }) {
    const scale = isZoomedRef.current ? 1 : DOUBLE_TAP_ZOOM_SCALE;
    // The tapped point stays under the finger.
    scrollViewRef.current?.scrollResponderZoomTo({
      x: x - x / scale,
      y: y - y / scale,
      width: width / scale,
      height: height / scale,
    });
  }

  function handleDragEnd({ contentOffset }: NativeScrollEvent) {
    if (!isZoomedRef.current && contentOffset.y < -CLOSE_PULL_DISTANCE) onPullDown();
  }

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    runOnJS: true,
    onActivate: toggleZoom,
    testID: isCurrent ? 'picture-double-tap' : undefined,
  });

  return (
    // React Native maps `aria-hidden` to its native prop on a View, but not on a ScrollView.
    <View aria-hidden={!isCurrent}>
      <ScrollView
        ref={scrollViewRef}
        testID="picture-page"
        maximumZoomScale={MAX_ZOOM_SCALE}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        onScroll={({ nativeEvent }) => {
          isZoomedRef.current = (nativeEvent.zoomScale ?? 1) > 1;
        }}
        onScrollEndDrag={({ nativeEvent }) => handleDragEnd(nativeEvent)}
        style={{ width, height }}
      >
        <GestureDetector gesture={doubleTap}>
          <View collapsable={false} style={{ width, height }}>
            {children}
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}
