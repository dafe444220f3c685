import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ShorePicture } from '@/components/shore/shore-picture';
import { HeroCard, HeroText } from '@/components/ui/hero-card';
import { Touchable } from '@/components/ui/touchable';
import { useWindowText } from '@/components/window/use-window-text';
import { WindowSheet } from '@/components/window/window-sheet';
import { SPACING } from '@/constants/theme';
import type { SpotWindow } from '@/domain/planner/planner';
import { useNextSession, type NextSession } from '@/hooks/forecast/use-next-session';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import type { SpotState } from '@/queries/spot-state';

import { ConfidenceLabel } from './confidence-label';
import { openPlanner } from './open-planner';

export function NextSessionCard({ states }: { states: SpotState[] }) {
  const session = useNextSession(states);
  // The sheet stays on the window that it opened with, also if another becomes the next.
  const [openedWindow, setOpenedWindow] = useState<SpotWindow | null>(null);
  return (
    <>
      {session.status === 'found' ? (
        <FoundSession {...session} onPress={() => setOpenedWindow(session.spotWindow)} />
      ) : (
        <MissingSession status={session.status} />
      )}
      {openedWindow && (
        <WindowSheet spotWindow={openedWindow} onClose={() => setOpenedWindow(null)} />
      )}
    </>
  );
}

interface FoundSessionProps {
  spotWindow: SpotWindow;
  isPartial: boolean;
  onPress: () => void;
}

function FoundSession({ spotWindow, isPartial, onPress }: FoundSessionProps) {
  const { t } = useTranslation();
  const { formatActivityName } = useFormatter();
  const { timeText, measureText, gearText } = useWindowText(spotWindow);
  const { spot, activity, confidence, window } = spotWindow;
  const heading = t(isPartial ? 'spots.nextSession.partialTitle' : 'spots.nextSession.title');
  const message = t('spots.nextSession.location', {
    activity: formatActivityName(activity),
    spot: spot.name,
  });
  const details = [measureText, gearText];
  return (
    <Touchable
      label={[heading, timeText, message, t(`windows.confidences.${confidence}`), ...details]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={t('spots.nextSession.openHint')}
      onPress={onPress}
    >
      <HeroCard style={styles.card}>
        <ShorePicture
          position={spot}
          hour={window.hours[Math.floor(window.hours.length / 2)]}
          sport={activity.sport}
          isOnHero
        />
        <SessionLines heading={heading} title={timeText} message={message} />
        <ConfidenceLabel confidence={confidence} details={details} isOnHero />
      </HeroCard>
    </Touchable>
  );
}

function MissingSession({ status }: { status: Exclude<NextSession['status'], 'found'> }) {
  const { t } = useTranslation();
  const heading = t('spots.nextSession.title');
  const title = t(`spots.nextSession.${status}.title`);
  const message = t(`spots.nextSession.${status}.message`);
  return (
    <Touchable
      label={[heading, title, message].join(', ')}
      accessibilityHint={t('planner.open')}
      onPress={() => openPlanner()}
    >
      <HeroCard style={styles.card}>
        <SessionLines heading={heading} title={title} message={message} />
      </HeroCard>
    </Touchable>
  );
}

function SessionLines({
  heading,
  title,
  message,
}: Record<'heading' | 'title' | 'message', string>) {
  return (
    <>
      <HeroText variant="overline" numberOfLines={1} isDense>
        {heading}
      </HeroText>
      <HeroText variant={useIsNarrow() ? 'title' : 'headline'} isDense>
        {title}
      </HeroText>
      <HeroText variant="label" numberOfLines={1} isDense>
        {message}
      </HeroText>
    </>
  );
}

const styles = StyleSheet.create({
  // Every state fits this height, so that the list does not move when the state changes.
  card: { justifyContent: 'center', gap: SPACING.xxs, minHeight: 120, paddingVertical: SPACING.md },
});
