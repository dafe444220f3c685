import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';

import { LifeRing } from './life-ring';
import { PlannerPicture } from './planner-picture';
import { PrivacyPicture } from './privacy-picture';
import { TutorialHero } from './tutorial-hero';
import { ReasonsPicture, VerdictPicture } from './verdict-pictures';

export const CARD_NAMES = ['verdict', 'reasons', 'models', 'privacy', 'disclaimer'] as const;
type CardName = (typeof CARD_NAMES)[number];

/** The height of the title and text at the default font scale. Longer text scrolls. */
const TEXT_HEIGHT = 210;
const MIN_HERO_HEIGHT = 160;

interface TutorialCardProps {
  name: CardName;
  width: number;
  height: number;
}

export function TutorialCard({ name, width, height }: TutorialCardProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const pictures: Record<CardName, ReactNode> = {
    verdict: <VerdictPicture />,
    reasons: <ReasonsPicture />,
    models: <PlannerPicture />,
    privacy: <PrivacyPicture />,
    disclaimer: (
      <View style={styles.ring}>
        <LifeRing size={240} />
      </View>
    ),
  };
  return (
    <ScrollView bounces={false} style={{ width, height }}>
      <TutorialHero
        width={width}
        height={Math.max(height - TEXT_HEIGHT * fontScale, MIN_HERO_HEIGHT)}
      >
        {pictures[name]}
      </TutorialHero>
      <View style={styles.text}>
        <AppText variant="headline" role="heading">
          {t(`tutorial.cards.${name}.title`)}
        </AppText>
        <AppText variant="prose" color="textSecondary">
          {t(`tutorial.cards.${name}.text`)}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center' },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});
