import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useNoteImage, type UnavailableImageStatus } from '../../images/useNoteImage';
import { createStylesHook, radii, spacing, useTheme } from '../../theme';
import { AppPressable, type AppPressableProps } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IMAGE_STATUS_APPEARANCES } from './imageStatuses';

const SIZE = 56;
const FADE_IN_MS = 150;

export function ThumbnailFrame(props: AppPressableProps) {
  return <AppPressable style={useStyles().frame} {...props} />;
}

function Placeholder({ status }: { status: UnavailableImageStatus }) {
  const { colors } = useTheme();
  const { icon, label } = IMAGE_STATUS_APPEARANCES[status];
  if (!icon) return <ActivityIndicator color={colors.textMuted} />;
  return (
    <>
      <Icon name={icon} size={20} color={colors.textMuted} />
      <AppText variant="tab" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </>
  );
}

interface ThumbnailProps {
  fileId: string;
  /** An entry of `Task.images`. */
  reference: string;
  onOpen: () => void;
}

export function Thumbnail({ fileId, reference, onOpen }: ThumbnailProps) {
  const image = useNoteImage(fileId, reference);
  const label = `Picture ${image.fileName}`;
  const isRetry = image.status === 'downloadFailed';
  return (
    <ThumbnailFrame
      aria-label={
        image.status === 'ready'
          ? label
          : `${label}, ${IMAGE_STATUS_APPEARANCES[image.status].title}`
      }
      accessibilityHint={isRetry ? 'Tries the download again' : 'Shows it full screen'}
      onPress={isRetry ? image.retry : onOpen}
    >
      {image.status === 'ready' ? (
        <Image {...image.imageProps} transition={FADE_IN_MS} style={StyleSheet.absoluteFill} />
      ) : (
        <Placeholder status={image.status} />
      )}
    </ThumbnailFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.chip,
    backgroundColor: colors.controlBackground,
    overflow: 'hidden',
  },
}));
