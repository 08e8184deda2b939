import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { UnavailableImageStatus } from '../../images/useNoteImage';
import { spacing, useTheme } from '../../theme';
import { AppText, type AppTextProps } from '../AppText';
import { Button } from '../Button';
import { IconBadge } from '../IconBadge';
import { IMAGE_STATUS_APPEARANCES } from './imageStatuses';

const BADGE_SIZE = 88;

interface UnavailablePictureProps {
  status: UnavailableImageStatus;
  fileName: string;
  onRetry: () => void;
}

export function UnavailablePicture({ status, fileName, onRetry }: UnavailablePictureProps) {
  const { colors } = useTheme();
  const { icon, title, advice } = IMAGE_STATUS_APPEARANCES[status];
  return (
    <View style={styles.page}>
      {icon ? (
        <IconBadge icon={icon} size={BADGE_SIZE} tone="viewer" />
      ) : (
        <ActivityIndicator size="large" color={colors.onViewer} />
      )}
      <View accessible style={styles.message}>
        <MessageText variant="heading">{title}</MessageText>
        <MessageText variant="noteStrong" numberOfLines={2}>
          {fileName}
        </MessageText>
        {advice !== undefined && <MessageText variant="note">{advice}</MessageText>}
      </View>
      {(status === 'downloadFailed' || status === 'missing') && (
        <Button
          label="Try again"
          hint="Looks for the picture again"
          icon="refresh"
          variant="tonal"
          onPress={onRetry}
        />
      )}
    </View>
  );
}

/** The page does not scroll, so its text scales only as far as fits between the viewer's bars. */
function MessageText(props: AppTextProps) {
  return <AppText color="onViewer" maxFontSizeMultiplier={1.4} style={styles.text} {...props} />;
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
  },
  message: { gap: spacing.sm },
  text: { textAlign: 'center' },
});
