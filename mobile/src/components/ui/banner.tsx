import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { TextButton } from './button';
import { Icon, type IconName } from './icon';

/** A longer message, at the default text size, takes the whole width, above its action. */
const MAX_INLINE_MESSAGE_LENGTH = 70;

const TONES = {
  warning: { fill: 'banner', text: 'onBanner', icon: 'warning-outline' },
  error: { fill: 'no', text: 'onNo', icon: 'alert-circle-outline' },
  info: { fill: 'brandTint', text: 'brand', icon: 'information-circle-outline' },
} satisfies Record<string, { fill: ColorName; text: ColorName; icon: IconName }>;

export interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Makes screen readers speak the message when it appears. Defaults to true for an error. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void };
  secondaryAction?: BannerProps['action'];
}

export function Banner(props: BannerProps) {
  const { message, tone = 'warning', icon, isAnnounced, action, secondaryAction } = props;
  useAnnouncement((isAnnounced ?? tone === 'error') ? message : undefined);
  const colors = useColors();
  const { fill, text, icon: toneIcon } = TONES[tone];
  const { fontScale } = useWindowDimensions();
  const isStacked = secondaryAction || message.length * fontScale > MAX_INLINE_MESSAGE_LENGTH;
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View style={[styles.content, isStacked && styles.fullWidth]}>
        <Icon name={icon ?? toneIcon} size={18} color={text} />
        <AppText variant="caption" color={text} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <View style={[styles.actions, isStacked && styles.stackedActions]}>
          {secondaryAction && (
            <TextButton color={text} style={styles.action} {...secondaryAction} />
          )}
          <TextButton color={text} style={styles.action} {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  // The action wraps under the message when the message is narrower than its flexBasis.
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 132,
  },
  fullWidth: { flexBasis: '100%' },
  message: { flex: 1, paddingVertical: 10 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
    maxWidth: '100%',
  },
  stackedActions: { marginTop: -SPACING.md },
  action: { alignItems: 'flex-end', maxWidth: '100%' },
});
