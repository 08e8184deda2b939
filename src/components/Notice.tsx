import { useEffect } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useTheme, type ToneName } from '../theme';
import { announceMessage } from '../utils/announceMessage';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface NoticeProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: ToneName;
  action?: { label: string; hint: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline banner. VoiceOver announces it when it appears. */
export function Notice({
  title,
  message,
  icon = 'info',
  tone = 'amber',
  action,
  style,
}: NoticeProps) {
  const { background, foreground } = useTheme().tones[tone];
  const textColor = { color: foreground };
  useEffect(() => {
    announceMessage([title, message].filter(Boolean).join('. '));
  }, [title, message]);

  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <View accessible role="alert" style={styles.text}>
          <AppText variant="bodyStrong" style={textColor}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption" style={textColor}>
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <AppPressable
            aria-label={action.label}
            accessibilityHint={action.hint}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="noteStrong" style={[styles.actionLabel, textColor]}>
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  body: { flex: 1 },
  text: { gap: spacing.xxs },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
