import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useNoteImage } from '../../images/useNoteImage';
import { UnavailablePicture } from './UnavailablePicture';

interface PicturePageProps {
  fileId: string;
  /** An entry of `Task.images`. */
  reference: string;
}

export function PicturePage({ fileId, reference }: PicturePageProps) {
  const image = useNoteImage(fileId, reference);
  if (image.status !== 'ready') {
    return (
      <UnavailablePicture status={image.status} fileName={image.fileName} onRetry={image.retry} />
    );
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

const styles = StyleSheet.create({ picture: { flex: 1 } });
