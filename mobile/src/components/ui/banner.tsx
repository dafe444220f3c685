import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { TextButton } from './button';
import { Icon, type IconName } from './icon';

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
  const actionButton = action && <TextButton color={text} style={styles.action} {...action} />;
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View style={styles.content}>
        <Icon name={icon ?? toneIcon} size={18} color={text} />
        <AppText variant="caption" color={text} style={styles.message}>
          {message}
        </AppText>
      </View>
      {secondaryAction ? (
        <View style={styles.actionPair}>
          <TextButton color={text} style={styles.action} {...secondaryAction} />
          {actionButton}
        </View>
      ) : (
        actionButton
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
    columnGap: SPACING.sm,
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
    flexBasis: 136,
  },
  message: { flex: 1, paddingVertical: 10 },
  // Two actions wrap together.
  actionPair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    maxWidth: '100%',
  },
  action: { alignItems: 'flex-end', maxWidth: '100%' },
});
