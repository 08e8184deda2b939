import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getPlainTitle } from '../../taskRows/taskTitle';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Thumbnail, ThumbnailFrame } from './Thumbnail';

/** The last tile stands for the rest, so that a row decodes and downloads only a few pictures. */
const MAX_TILE_COUNT = 8;

interface ThumbnailsProps {
  fileId: string;
  /** The task's raw text, which titles the viewer. */
  text: string;
  /** As in `Task.images`. */
  images: string[];
  style?: StyleProp<ViewStyle>;
}

export function Thumbnails({ fileId, text, images, style }: ThumbnailsProps) {
  const navigation = useNavigation();
  if (images.length === 0) return null;

  const shownCount = images.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : images.length;
  const hiddenCount = images.length - shownCount;
  function openViewer(imageIndex: number) {
    navigation.navigate('PictureViewer', {
      fileId,
      title: getPlainTitle(text),
      images,
      imageIndex,
    });
  }
  return (
    <View style={[styles.grid, style]}>
      {images.slice(0, shownCount).map((reference, index) => (
        <Thumbnail
          key={index}
          fileId={fileId}
          reference={reference}
          onOpen={() => openViewer(index)}
        />
      ))}
      {hiddenCount > 0 && (
        <ThumbnailFrame
          aria-label={`${hiddenCount} more pictures`}
          accessibilityHint="Shows them full screen"
          onPress={() => openViewer(shownCount)}
        >
          <AppText variant="noteStrong" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            +{hiddenCount}
          </AppText>
        </ThumbnailFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
