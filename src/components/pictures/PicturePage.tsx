import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useNoteImage, type UnavailableImageStatus } from '../../images/useNoteImage';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { IMAGE_STATUS_APPEARANCES } from './imageStatuses';

const BADGE_SIZE = 88;

function UnavailablePicture({
  status,
  fileName,
}: {
  status: UnavailableImageStatus;
  fileName: string;
}) {
  const { colors } = useTheme();
  const { icon, title, advice } = IMAGE_STATUS_APPEARANCES[status];
  return (
    <View accessible style={styles.unavailable}>
      <View style={styles.symbol}>
        {icon ? (
          <IconBadge icon={icon} size={BADGE_SIZE} tone="viewer" />
        ) : (
          <ActivityIndicator size="large" color={colors.onViewer} />
        )}
      </View>
      <AppText variant="heading" color="onViewer" maxFontSizeMultiplier={1.4} style={styles.text}>
        {title}
      </AppText>
      <AppText
        variant="noteStrong"
        color="onViewer"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {fileName}
      </AppText>
      {advice !== undefined && (
        <AppText
          variant="note"
          color="onViewer"
          maxFontSizeMultiplier={1.4}
          style={[styles.text, styles.advice]}
        >
          {advice}
        </AppText>
      )}
    </View>
  );
}

interface PicturePageProps {
  fileId: string;
  /** An entry of `Task.images`. */
  reference: string;
  /** The neighbouring pages are mounted too, off screen. */
  isCurrent: boolean;
}

export function PicturePage({ fileId, reference, isCurrent }: PicturePageProps) {
  const image = useNoteImage(fileId, reference);
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  return (
    <View aria-hidden={!isCurrent}>
      {image.status === 'ready' ? (
        <Image
          {...image.imageProps}
          accessible
          accessibilityLabel={image.fileName}
          contentFit="contain"
          // Zooming needs the full resolution.
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height || aspectRatio)}
          // The gallery limits panning to this size.
          style={fitContainer(aspectRatio, { width, height })}
        />
      ) : (
        <UnavailablePicture status={image.status} fileName={image.fileName} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xxl },
  symbol: { marginBottom: spacing.md },
  text: { textAlign: 'center' },
  advice: { opacity: 0.75 },
});
