import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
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
}

export function PicturePage({ fileId, reference }: PicturePageProps) {
  const image = useNoteImage(fileId, reference);
  if (image.status !== 'ready') {
    return <UnavailablePicture status={image.status} fileName={image.fileName} />;
  }
  return (
    <Image
      {...image.imageProps}
      accessible
      accessibilityLabel={image.fileName}
      contentFit="contain"
      // Zooming needs the full resolution.
      allowDownscaling={false}
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  unavailable: {
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  symbol: { marginBottom: spacing.md },
  text: { textAlign: 'center' },
  advice: { opacity: 0.75 },
});
