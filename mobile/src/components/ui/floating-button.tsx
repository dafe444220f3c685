import { StyleSheet } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const BUTTON_SIZE = 56;

/** The bottom padding at which the button does not overlap a list's last row. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

interface FloatingButtonProps {
  label: string;
  icon?: IconName;
  showsLabel?: boolean;
  onPress: () => void;
}

export function FloatingButton({ label, icon = 'add', showsLabel, onPress }: FloatingButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, showsLabel && styles.extended, { backgroundColor: colors.brand }]}
    >
      <Icon name={icon} size={showsLabel ? 22 : 30} color="onBrand" />
      {showsLabel && (
        <AppText variant="action" color="onBrand" isDense>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minWidth: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
  extended: { paddingHorizontal: SPACING.xl },
});
