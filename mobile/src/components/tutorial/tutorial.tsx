import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { HeroText } from '@/components/ui/hero-card';
import { Touchable } from '@/components/ui/touchable';
import { HERO_GRADIENT, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';

import { CARD_NAMES, TutorialCard } from './tutorial-card';

const LAST_INDEX = CARD_NAMES.length - 1;
/** The horizontal distance that activates the pan. Below it, the card's scroll view responds. */
const SWIPE_THRESHOLD = 10;
/** The duration over which the release velocity is extrapolated to select the card. */
const SNAP_MOMENTUM_S = 0.15;

/**
 * On a busy thread the first frame can predate the animation, so `progress` is negative. Unclamped,
 * it moves the first card past the boundary, and the carousel cancels the animation.
 */
function easeOutClamped(progress: number): number {
  'worklet';
  return 1 - (1 - Math.max(0, progress)) ** 4;
}
const CARD_ANIMATION = { type: 'timing', duration: 500, easing: easeOutClamped } as const;

interface TutorialProps {
  /** Replaces the page dots and Next on the last card, which is the disclaimer. */
  lastCardFooter: ReactNode;
}

export function Tutorial({ lastCardFooter }: TutorialProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height: windowHeight } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const [cardHeight, setCardHeight] = useState(windowHeight);
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === LAST_INDEX;
  useAnnouncement(t(`tutorial.cards.${CARD_NAMES[cardIndex]!}.title`), { skipsInitial: true });

  function showCard(index: number): void {
    setCardIndex(index);
    carouselRef.current?.scrollTo({ index });
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <HeroText variant="title" isDense style={styles.wordmark}>
          Shorecall
        </HeroText>
        {!isLastCard && (
          <Touchable label={t('tutorial.skip')} onPress={() => showCard(LAST_INDEX)}>
            <HeroText variant="action" isCentered isDense>
              {t('tutorial.skip')}
            </HeroText>
          </Touchable>
        )}
      </View>
      <View
        style={styles.fill}
        onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
      >
        <Carousel
          ref={carouselRef}
          data={[...CARD_NAMES]}
          loop={false}
          overscrollEnabled={false}
          // The default 'page' mode springs back from any drag that ends at rest.
          snapMode="nearest"
          snapMomentum={SNAP_MOMENTUM_S}
          animation={CARD_ANIMATION}
          itemSize={width}
          style={{ width, height: cardHeight }}
          onConfigurePanGesture={(gesture) =>
            gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
          }
          onSnapToItem={setCardIndex}
          renderItem={({ item }) => <TutorialCard name={item} width={width} height={cardHeight} />}
        />
      </View>
      <View style={styles.footer}>
        {isLastCard ? (
          lastCardFooter
        ) : (
          <>
            <PageDots cardIndex={cardIndex} />
            <Button label={t('tutorial.next')} onPress={() => showCard(cardIndex + 1)} />
          </>
        )}
      </View>
    </View>
  );
}

function PageDots({ cardIndex }: { cardIndex: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('tutorial.position', { number: cardIndex + 1, total: CARD_NAMES.length })}
      style={styles.dots}
    >
      {CARD_NAMES.map((name, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            index === cardIndex && styles.currentDot,
            { backgroundColor: index === cardIndex ? colors.brand : colors.fieldBorder },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xl,
    // Overlaps the cards, so that pixel rounding leaves no gap.
    marginBottom: -1,
    backgroundColor: HERO_GRADIENT[0],
  },
  wordmark: { flex: 1, paddingVertical: SPACING.md },
  // The minimum height keeps the cards the same size under either footer.
  footer: {
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    minHeight: 114,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    height: MIN_TARGET_SIZE,
  },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  currentDot: { width: SPACING.xl },
});
