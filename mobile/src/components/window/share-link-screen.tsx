import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstRunScreen } from '@/components/tutorial/first-run-screen';
import { findNearest, NEARBY_SPOT_RADIUS_M } from '@/domain/distance';
import { FORECAST_DAY_COUNT } from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';
import { findSportActivity } from '@/domain/spot-defaults';
import { DAY_MS } from '@/domain/time';
import { useNow } from '@/hooks/use-now';
import {
  getShareLink,
  getShareParams,
  parseShareParams,
  type SharedSession,
} from '@/lib/share-link';
import { useSpotActivities } from '@/stores/activities';
import { useSetting } from '@/stores/settings';
import { useSpots } from '@/stores/spots';

import { LinkNoticeScreen } from './link-notice-screen';
import { LinkedForecast } from './linked-forecast';

/** The route of `getShareLink`. It renders the first run itself, to keep its parameters. */
export function ShareLinkScreen() {
  const { t } = useTranslation();
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');
  const { session, problem } = parseShareParams(useLocalSearchParams());
  if (!isDisclaimerAccepted) return <FirstRunScreen />;
  if (session) return <SessionDestination key={getShareLink(session)} session={session} />;
  return (
    <LinkNoticeScreen
      icon="unlink"
      title={t('share.damaged.title')}
      message={`${t(`share.damaged.${problem}`)} ${t('share.damaged.advice')}`}
    />
  );
}

function SessionDestination({ session }: { session: SharedSession }) {
  const { t } = useTranslation();
  const now = useNow();
  const spot = findNearest(session, useSpots(), NEARBY_SPOT_RADIUS_M)?.candidate;
  const isPastHorizon = session.start > now + FORECAST_DAY_COUNT * DAY_MS;
  // Fixed on mount, so that the notice does not replace the forecast when the session ends.
  const [dayProblem] = useState<'past' | 'far' | false>(
    session.end <= now ? 'past' : isPastHorizon && 'far',
  );
  const [isNoticeRead, setIsNoticeRead] = useState(false);

  if (dayProblem && !isNoticeRead) {
    return (
      <LinkNoticeScreen
        icon="calendar"
        title={t(`share.${dayProblem}.title`)}
        message={`${session.name}\n${t(`share.${dayProblem}.message`, { dayCount: FORECAST_DAY_COUNT })}`}
        action={{
          label: t(spot ? 'share.openSpot' : 'share.addSpot'),
          onPress: () => setIsNoticeRead(true),
        }}
      />
    );
  }
  if (!spot) return <Redirect href={{ pathname: '/spot/new', params: getShareParams(session) }} />;
  return <SpotDay spot={spot} session={session} dayTime={dayProblem ? null : session.start} />;
}

interface SpotDayProps {
  spot: Spot;
  session: SharedSession;
  dayTime: number | null;
}

function SpotDay({ spot, session, dayTime }: SpotDayProps) {
  const activityId = findSportActivity(useSpotActivities(spot), session.sport)?.id ?? null;
  return <LinkedForecast spotId={spot.id} selection={{ activityId, dayTime }} />;
}
