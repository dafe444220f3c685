import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const ICON_SIZE = 18;

interface MyLocationButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

/** Positioned absolutely in the bottom right corner of a map. */
export function MyLocationButton({ isBusy, onPress }: MyLocationButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      label={t('position.myLocation')}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors.card }]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.brand} style={styles.spinner} />
        ) : (
          <Icon name="locate-outline" size={ICON_SIZE} color="brand" />
        )}
        <AppText variant="captionStrong" color="brand" isDense>
          {t('position.myLocation')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', right: SPACING.md, bottom: SPACING.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
});
