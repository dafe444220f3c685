import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LifeRing } from '@/components/tutorial/life-ring';
import { HeroCard, HeroText } from '@/components/ui/hero-card';
import { ListCard } from '@/components/ui/list';
import { PointRow } from '@/components/ui/point-row';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';

const DISCLAIMER_POINTS = [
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
          {DISCLAIMER_POINTS.map(({ name, icon }) => (
            <PointRow
              key={name}
              icon={icon}
              title={t(`more.disclaimer.points.${name}.title`)}
              text={t(`more.disclaimer.points.${name}.text`)}
            />
          ))}
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xl },
});
