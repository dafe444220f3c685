import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatWaves } from '@/components/forecast/format-waves';
import { AppText } from '@/components/ui/app-text';
import { CardSegment } from '@/components/ui/card-segment';
import { Icon } from '@/components/ui/icon';
import { LeadingPair } from '@/components/ui/leading-pair';
import { Divider, IconTile } from '@/components/ui/list';
import { SportIcon } from '@/components/ui/sport-icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { isLedBySwell } from '@/domain/activity';
import type { Session } from '@/domain/sessions/session';
import { hasProvisionalHours } from '@/domain/sessions/session-snapshot';
import { summarizeSession } from '@/domain/sessions/session-summary';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrow } from '@/hooks/use-is-narrow';

import { SessionRating } from './session-rating';
import { useSessionText } from './use-session-text';

interface SessionRowProps {
  session: Session;
  isFirst: boolean;
  isLast: boolean;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: (sessionId: string) => void;
}

export function SessionRow({ session, isFirst, isLast, isSelected, onPress }: SessionRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatSpeed, formatDistanceValue, distanceUnitLabel } = formatter;
  const isNarrow = useIsNarrow();
  const text = useSessionText();
  const { windKt, gustKt, swellM, swellPeriodS, durationMs } = summarizeSession(session);
  const activity = text.getActivity(session);
  const spotName = text.getSpotName(session);
  const timeText = `${text.formatStart(session, 'shortWeekdayDay')} · ${text.formatStartTime(session)} · ${text.formatDuration(durationMs)}`;
  const isProvisional = hasProvisionalHours(session.snapshot);
  const distance =
    session.track && `${formatDistanceValue(session.track.distanceM)} ${distanceUnitLabel}`;
  const label = [
    spotName,
    text.getActivityName(session),
    timeText,
    ...(distance ? [t('log.track.hint', { distance })] : []),
    session.rating === null ? t('log.unrated') : t('stars', { count: session.rating }),
    windKt === null
      ? t('log.noConditions')
      : t('wind.pair', { wind: formatSpeed(windKt), gust: formatSpeed(gustKt) }),
    ...(isLedBySwell(activity) && swellM ? [formatWaves(formatter, swellM, swellPeriodS)] : []),
    ...(isProvisional ? [t('log.provisional.label')] : []),
  ].join(', ');
  // A snapshot stores the total sea, and no swell component.
  const values = { windKt, gustKt, surfHeightM: swellM, surfPeriodS: swellPeriodS };
  const leadingPair = <LeadingPair size="small" activity={activity} values={values} />;

  return (
    <CardSegment {...{ isFirst, isLast, isSelected }} style={styles.segment}>
      {!isFirst && <Divider />}
      <Touchable
        testID="session-row"
        label={label}
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        onPress={() => onPress(session.id)}
        style={styles.row}
      >
        <IconTile>
          <SportIcon sport={activity.sport} size={20} />
        </IconTile>
        <View style={styles.text}>
          <AppText variant="subtitle">{spotName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {timeText}
          </AppText>
          {isProvisional && <AppText variant="caption">{t('log.provisional.label')}</AppText>}
          <View style={styles.lastLine}>
            {isNarrow && leadingPair}
            <SessionRating rating={session.rating} />
            {distance && (
              <View style={styles.distance}>
                <Icon name="analytics-outline" size={14} color="brand" />
                <AppText variant="caption" color="textSecondary">
                  {distance}
                </AppText>
              </View>
            )}
          </View>
        </View>
        {!isNarrow && leadingPair}
        {isSelected === undefined ? (
          <Icon name="chevron-forward" size={18} color="fieldBorder" />
        ) : (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'brand' : 'fieldBorder'}
          />
        )}
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { marginHorizontal: SPACING.lg, paddingHorizontal: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  distance: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1, gap: SPACING.xxs, marginLeft: SPACING.xs },
});
