import { useRef, useState } from 'react';
import { AccessibilityInfo, StatusBar, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { PicturePage } from '../components/pictures/PicturePage';
import { formatPosition, ViewerFooter, ViewerHeader } from '../components/pictures/ViewerBars';
import type { ScreenProps } from '../navigation/types';
import { createStylesHook, spacing } from '../theme';

const MAX_ZOOM_SCALE = 4;
const CLOSE_PULL_DISTANCE = 100;
/** The current page and its two neighbours, each decoded at full resolution. */
const MOUNTED_PAGE_COUNT = 3;

export function PictureViewerScreen({ navigation, route }: ScreenProps<'PictureViewer'>) {
  const { fileId, title, images, imageIndex } = route.params;
  const styles = useStyles();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(imageIndex);
  const pullDistance = useSharedValue(0);

  function closeViewer() {
    // A released pull is reported on every frame until the picture is back in place.
    if (navigation.isFocused()) navigation.goBack();
  }

  const closeAfterPull = ({ released, translateY }: VerticalPullOptions) => {
    'worklet';
    // After the release `translateY` is already on its way back, so the last held value decides.
    if (!released) pullDistance.set(translateY);
    else if (pullDistance.get() > CLOSE_PULL_DISTANCE) scheduleOnRN(closeViewer);
  };

  function selectIndex(index: number) {
    setCurrentIndex(index);
    galleryRef.current?.setIndex(index);
    AccessibilityInfo.announceForAccessibility(formatPosition(index, images.length));
  }

  return (
    <View testID="picture-viewer" onAccessibilityEscape={closeViewer} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={styles.gallery}>
        <Gallery
          ref={galleryRef}
          data={images}
          initialIndex={imageIndex}
          renderItem={(reference, index) => (
            <PicturePage fileId={fileId} reference={reference} isCurrent={index === currentIndex} />
          )}
          gap={spacing.lg}
          maxScale={MAX_ZOOM_SCALE}
          windowSize={MOUNTED_PAGE_COUNT}
          tapOnEdgeToItem={false}
          onIndexChange={setCurrentIndex}
          onVerticalPull={closeAfterPull}
        />
      </View>
      <ViewerHeader title={title} onClose={closeViewer} />
      <ViewerFooter
        fileId={fileId}
        images={images}
        index={currentIndex}
        onSelectIndex={selectIndex}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  // A stacking context of its own keeps the gallery's layers below the bars.
  gallery: { flex: 1, zIndex: 0, overflow: 'hidden' },
}));
