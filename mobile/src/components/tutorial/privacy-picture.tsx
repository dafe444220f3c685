import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { VerdictBadge } from '@/components/ui/verdict';
import { WindPair } from '@/components/ui/wind-pair';
import { HERO_GRADIENT, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const SPOTS = [
  { name: 'beach', windKt: 19, gustKt: 25, level: 'go' },
  { name: 'secretSpot', windKt: 22, gustKt: 27, level: 'go' },
  { name: 'lagoon', windKt: 13, gustKt: 17, level: 'marginal' },
] as const;

export function PrivacyPicture() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.phone, { backgroundColor: colors.page, borderColor: colors.sea }]}>
      <View style={styles.speaker} />
      {SPOTS.map(({ name, windKt, gustKt, level }) => (
        <Card key={name} style={styles.spot}>
          <AppText variant="subtitle">{t(`tutorial.pictures.${name}`)}</AppText>
          <View style={styles.conditions}>
            <WindPair size="small" windKt={windKt} gustKt={gustKt} />
            <VerdictBadge level={level} />
          </View>
        </Card>
      ))}
      <View style={[styles.lock, { backgroundColor: colors.go, borderColor: colors.card }]}>
        <Icon name="lock-closed" size={32} color="onGo" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: {
    alignSelf: 'center',
    width: '54%',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingBottom: SPACING.lg,
    borderWidth: 5,
    borderRadius: 28,
    boxShadow: SHADOWS.floating,
    transform: [{ rotate: '4deg' }],
  },
  speaker: {
    alignSelf: 'center',
    width: 44,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: HERO_GRADIENT[0],
  },
  spot: { gap: SPACING.xs, padding: SPACING.sm },
  conditions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lock: {
    position: 'absolute',
    right: -48,
    bottom: SPACING.xxl,
    padding: SPACING.lg,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
});
