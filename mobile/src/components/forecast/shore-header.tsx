import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShorePicture } from '@/components/shore/shore-picture';
import { AppText } from '@/components/ui/app-text';
import { LeadingPair } from '@/components/ui/leading-pair';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { isLedBySwell } from '@/domain/activity';
import type { ForecastHour } from '@/domain/forecast/forecast';
import type { Spot } from '@/domain/spot';
import { getTideState } from '@/domain/tides/tide';
import { HOUR_MS } from '@/domain/time';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';

import type { ForecastView } from './forecast-view';
import { formatWaves } from './format-waves';
import { useCursorHour } from './use-cursor-hour';
import { useDayDescription } from './use-day-description';
import { useModelData, type ForecastData } from './use-forecast-data';
import { useSelectedDay } from './use-selected-day';

interface ShoreHeaderProps {
  spot: Spot;
  data: ForecastData;
}

/** The hour under the cursor, on the spot's shore. Without a forecast, only the shore. */
export function ShoreHeader(props: ShoreHeaderProps) {
  return (
    <View testID="shore-header" style={styles.header}>
      <HeaderContent {...props} />
    </View>
  );
}

function HeaderContent({ spot, data }: ShoreHeaderProps) {
  const view = useSelectedDay(useModelData(data).overview);
  if (!view) return <ShorePicture position={spot} hour={undefined} sport={undefined} />;
  return <DeferredConditions view={view} />;
}

/** The header names its own hour and holds no verdict, so the timeline does not wait for it. */
function DeferredConditions({ view }: { view: ForecastView }) {
  const cursor = useDeferredValue(useCursorHour(view));
  return <CursorConditions view={useDeferredValue(view)} {...cursor} />;
}

function CursorConditions({ view, hour, isNow }: LineProps & { isNow: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatShortTime } = useFormatter();
  const { spot, activity, forecast } = view;
  const { dateText } = useDayDescription(view);
  return (
    <>
      <ShorePicture position={spot} hour={hour} sport={activity?.sport} />
      <TextBackground>
        <AppText variant="captionStrong" isDense>
          {isNow
            ? t('forecast.header.now')
            : `${dateText} · ${formatShortTime(hour.time, forecast.timeZone)}`}
        </AppText>
      </TextBackground>
      <View style={styles.pair}>
        <View
          style={[StyleSheet.absoluteFill, styles.pairOutline, { backgroundColor: colors.card }]}
        />
        <LeadingPair size="hero" activity={activity} values={hour} />
      </View>
      <TextBackground>
        <MeasureLine view={view} hour={hour} />
        <WaterLine view={view} hour={hour} isNow={isNow} />
      </TextBackground>
    </>
  );
}

/** Keeps text legible on the picture. */
function TextBackground({ children }: { children: ReactNode }) {
  const colors = useColors();
  return <View style={[styles.textBackground, { backgroundColor: colors.card }]}>{children}</View>;
}

interface LineProps {
  view: ForecastView;
  hour: ForecastHour;
}

/** The direction of the leading measure, then the other measure. */
function MeasureLine({ view: { spot, activity, conditions }, hour }: LineProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDirection, formatShoreAngle, formatSpeed } = formatter;
  const shoreAngle = formatShoreAngle(hour.dirDeg, conditions.exposure);

  function describeSea(): string {
    if (spot.isFlatWater) return t('spots.flatWater');
    if (hour.swellM === null) return t('forecast.header.noSwell');
    return formatWaves(formatter, hour.swellM, hour.swellPeriodS);
  }

  const [directionText, otherText] =
    activity && isLedBySwell(activity)
      ? [
          t('forecast.header.swellFrom', { direction: formatDirection(hour.surfDirDeg) }),
          `${formatSpeed(hour.windKt)} ${shoreAngle ?? formatDirection(hour.dirDeg)}`,
        ]
      : [[formatDirection(hour.dirDeg), shoreAngle].filter(Boolean).join(', '), describeSea()];
  return (
    <AppText variant="caption" isDense>
      <AppText variant="captionStrong" isDense>
        {directionText}
      </AppText>
      {` · ${otherText}`}
    </AppText>
  );
}

/** The tide and the water's temperature. The air's takes the place of a missing tide. */
function WaterLine({ view: { tide }, hour, isNow }: LineProps & { isNow: boolean }) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatter();
  const now = useNow();
  const state = tide && getTideState(tide, isNow ? now : hour.time + HOUR_MS / 2);
  const parts = [
    state
      ? t(`forecast.header.tide.${state.trend}`, {
          stage: t(`forecast.header.stages.${state.stage}`),
        })
      : t('forecast.header.air', { temperature: formatDegrees(hour.tempC) }),
    hour.waterTempC !== null &&
      t('forecast.header.water', { temperature: formatDegrees(hour.waterTempC) }),
  ];
  return (
    <AppText variant="caption" isDense>
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 150,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  pair: { padding: SPACING.xxs },
  // A light wind's tile has the colour of the sea.
  pairOutline: {
    borderBottomRightRadius: RADIUS.lg + SPACING.xxs,
    borderBottomLeftRadius: RADIUS.lg + SPACING.xxs,
    transform: [{ skewX: '-8deg' }],
  },
  textBackground: {
    maxWidth: '82%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    boxShadow: SHADOWS.card,
  },
});
