import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNoteImage } from '../../images/useNoteImage';
import { createStylesHook, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

/** Keeps white text legible over a tall or zoomed picture. */
function Scrim() {
  return <View style={[StyleSheet.absoluteFill, useStyles().scrim]} />;
}

export function ViewerHeader({ title, onClose }: { title: string; onClose: () => void }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <Scrim />
      <IconButton
        icon="close"
        tone="viewer"
        label="Close"
        hint="Closes the picture"
        onPress={onClose}
      />
      <AppText
        role="heading"
        variant="bodyStrong"
        color="onViewer"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

interface ViewerFooterProps {
  fileId: string;
  images: string[];
  index: number;
  onSelectIndex: (index: number) => void;
}

export function ViewerFooter({ fileId, images, index, onSelectIndex }: ViewerFooterProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The gallery takes every touch on its pages, so the button that retries a page is here.
  const { status, retry } = useNoteImage(fileId, images[index] ?? '');
  return (
    <View style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}>
      <Scrim />
      {(status === 'downloadFailed' || status === 'missing') && (
        <Button
          label="Try again"
          hint="Looks for the picture again"
          icon="refresh"
          variant="tonal"
          onPress={retry}
        />
      )}
      <View style={styles.pager}>
        <IconButton
          icon="chevronLeft"
          tone="viewer"
          size={sizes.button}
          label="Previous picture"
          hint="Shows the picture before this one"
          isDisabled={index === 0}
          onPress={() => onSelectIndex(index - 1)}
        />
        <AppText color="onViewer" maxFontSizeMultiplier={1.6} style={styles.position}>
          {formatPosition(index, images.length)}
        </AppText>
        <IconButton
          icon="chevronRight"
          tone="viewer"
          size={sizes.button}
          label="Next picture"
          hint="Shows the picture after this one"
          isDisabled={index === images.length - 1}
          onPress={() => onSelectIndex(index + 1)}
        />
      </View>
    </View>
  );
}

export function formatPosition(index: number, imageCount: number): string {
  return `${index + 1} of ${imageCount}`;
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { backgroundColor: colors.viewerBackground, opacity: 0.6, pointerEvents: 'none' },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.md,
  },
  // The margin balances the Close button, so that the title is centred on the screen.
  title: { flex: 1, marginEnd: sizes.touchTarget + spacing.md, textAlign: 'center' },
  footer: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: spacing.xl,
    paddingTop: spacing.lg,
  },
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // A fixed minimum keeps the arrows under the thumb as the numbers change.
  position: { minWidth: 92, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
