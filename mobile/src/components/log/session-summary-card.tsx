import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SportIcon } from '@/components/ui/sport-icon';
import { Stars } from '@/components/ui/stars';
import { SPACING } from '@/constants/theme';
import { getSessionDurationMs, type Session } from '@/domain/sessions/session';
import { hasDifferentUtcOffset } from '@/domain/time-zone';
import { useFormatter } from '@/hooks/use-formatter';

import { SessionDial } from './session-dial';
import { useSessionText } from './use-session-text';

export function SessionSummaryCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatTimeSpan } = useFormatter();
  const text = useSessionText();
  const timeZone = session.spot.timeZone ?? undefined;
  const span = { start: Date.parse(session.start), end: Date.parse(session.end) };
  const timeRange = formatTimeSpan(span, timeZone);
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
            {`${text.formatStart(session, 'weekdayDate')}\n${timeRange} · ${text.formatDuration(getSessionDurationMs(session))}`}
          </AppText>
          {timeZone && hasDifferentUtcOffset(timeZone, Date.parse(session.start)) && (
            <AppText variant="caption" color="textSecondary">
              {t('log.detail.spotTime')}
            </AppText>
          )}
          {session.rating !== null && <Stars rating={session.rating} size={20} />}
        </View>
        {session.snapshot.length > 0 && <SessionDial session={session} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  details: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
  activityName: { flexShrink: 1 },
});
