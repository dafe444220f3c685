import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SportIcon } from '@/components/ui/sport-icon';
import { Stars } from '@/components/ui/stars';
import { ValueTile } from '@/components/ui/value-tile';
import { SPACING } from '@/constants/theme';
import { getSessionDurationMs, type Session } from '@/domain/session';
import { isForeignTimeZone } from '@/domain/time-zone';
import { useFormatter } from '@/hooks/use-formatter';

import { SessionDial } from './session-dial';
import { MEASURE_NAMES, useMeasures } from './use-measures';
import { useSessionText } from './use-session-text';

export function SessionSummaryCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const text = useSessionText();
  const timeZone = session.spot.timeZone ?? undefined;
  const timeRange = [session.start, session.end]
    .map((time) => formatTime(Date.parse(time), timeZone))
    .join('–');
  return (
    <Card>
      <AppText variant="headline" role="heading">
        {text.getSpotName(session)}
      </AppText>
      <View style={styles.row}>
        <View style={styles.details}>
          <View style={styles.row}>
            <SportIcon sport={text.getActivity(session).sport} size={20} />
            <AppText variant="strong" style={styles.activityName}>
              {text.getActivityName(session)}
            </AppText>
          </View>
          <AppText color="textSecondary">
            {`${text.formatStart(session, 'EEEE d MMMM yyyy')}\n${timeRange} · ${text.formatDuration(getSessionDurationMs(session))}`}
          </AppText>
          {timeZone && isForeignTimeZone(timeZone, Date.parse(session.start)) && (
            <AppText variant="caption" color="textSecondary">
              {t('log.detail.spotTime')}
            </AppText>
          )}
          <Stars rating={session.rating} size={20} />
        </View>
        {session.snapshot.length > 0 && <SessionDial session={session} />}
      </View>
    </Card>
  );
}

export function SessionConditionsCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const measures = useMeasures(session);
  return (
    <Card title={t('log.conditions.title')} info={t('log.conditions.info')}>
      <View style={styles.measures}>
        {MEASURE_NAMES.map((name) => {
          const label = t(`log.measures.${name}`);
          const { description, tile } = measures[name];
          return (
            <View
              key={name}
              accessible
              aria-label={`${label}, ${description}`}
              style={styles.measure}
            >
              <ValueTile {...tile} />
              <AppText variant="caption" color="textSecondary" isCentered isDense>
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  details: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
  activityName: { flexShrink: 1 },
  measures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginTop: SPACING.xs },
  measure: { flexGrow: 1, minWidth: '33%', alignItems: 'center', gap: SPACING.xs },
});
