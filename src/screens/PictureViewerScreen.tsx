import { useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { PicturePage } from '../components/pictures/PicturePage';
import { formatPosition, ViewerFooter, ViewerHeader } from '../components/pictures/ViewerBars';
import { ZoomablePage } from '../components/pictures/ZoomablePage';
import type { ScreenProps } from '../navigation/types';
import { createStylesHook } from '../theme';
import { announceMessage } from '../utils/announceMessage';

/** The current page and its two neighbours, each decoded at full resolution. */
const MOUNTED_PAGE_COUNT = 3;

export function PictureViewerScreen({ navigation, route }: ScreenProps<'PictureViewer'>) {
  const { fileId, title, images, imageIndex } = route.params;
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<string>>(null);
  const [currentIndex, setCurrentIndex] = useState(imageIndex);
  const closeViewer = () => navigation.goBack();

  function selectIndex(index: number) {
    setCurrentIndex(index);
    // An animation would report the pages that it passes as current.
    listRef.current?.scrollToIndex({ index, animated: false });
    announceMessage(formatPosition(index, images.length));
  }

  function handleScroll(offset: number) {
    setCurrentIndex(Math.min(Math.max(Math.round(offset / width), 0), images.length - 1));
  }

  return (
    <View testID="picture-viewer" onAccessibilityEscape={closeViewer} style={styles.screen}>
      <FlatList
        ref={listRef}
        data={images}
        extraData={currentIndex}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={imageIndex}
        initialNumToRender={MOUNTED_PAGE_COUNT}
        windowSize={MOUNTED_PAGE_COUNT}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        keyExtractor={(_, index) => String(index)}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
        renderItem={({ item: reference, index }) => (
          <ZoomablePage isCurrent={index === currentIndex} onPullDown={closeViewer}>
            <PicturePage fileId={fileId} reference={reference} />
          </ZoomablePage>
        )}
      />
      <ViewerHeader title={title} onClose={closeViewer} />
      <ViewerFooter index={currentIndex} imageCount={images.length} onSelectIndex={selectIndex} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
}));
