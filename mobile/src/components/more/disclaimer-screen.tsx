import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LifeRing } from '@/components/tutorial/life-ring';
import { AppText } from '@/components/ui/app-text';
import { HeroCard, HeroText } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { IconTile, ListCard } from '@/components/ui/list';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';

const POINTS = [
  { name: 'models', icon: 'thunderstorm-outline' },
  { name: 'verdicts', icon: 'eye-outline' },
  { name: 'warnings', icon: 'flag-outline' },
] as const;

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.disclaimer.title')} headerLeft={<BackButton />}>
      <ScreenScroll>
        <HeroCard style={styles.hero}>
          <LifeRing size={112} />
          <HeroText variant="headline" role="heading" isCentered>
            {t('tutorial.cards.disclaimer.title')}
          </HeroText>
          <HeroText variant="prose" isCentered>
            {t('tutorial.cards.disclaimer.text')}
          </HeroText>
        </HeroCard>
        <ListCard>
          {POINTS.map(({ name, icon }) => (
            <View key={name} style={styles.point}>
              <IconTile>
                <Icon name={icon} color="brand" />
              </IconTile>
              <View style={styles.pointText}>
                <AppText variant="rowTitle">{t(`more.disclaimer.points.${name}.title`)}</AppText>
                <AppText color="textSecondary">{t(`more.disclaimer.points.${name}.text`)}</AppText>
              </View>
            </View>
          ))}
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xl },
  point: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  pointText: { flex: 1, gap: SPACING.xxs },
});
