import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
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
  index: number;
  imageCount: number;
  onSelectIndex: (index: number) => void;
}

export function ViewerFooter({ index, imageCount, onSelectIndex }: ViewerFooterProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}>
      <Scrim />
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
        {formatPosition(index, imageCount)}
      </AppText>
      <IconButton
        icon="chevronRight"
        tone="viewer"
        size={sizes.button}
        label="Next picture"
        hint="Shows the picture after this one"
        isDisabled={index === imageCount - 1}
        onPress={() => onSelectIndex(index + 1)}
      />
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
  },
  // A fixed minimum keeps the arrows under the thumb as the numbers change.
  position: { minWidth: 92, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
