import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/list';
import { StarInput, Stars } from '@/components/ui/stars';
import { SPACING } from '@/constants/theme';
import { isWaterSport } from '@/domain/activity';
import { getSessionDurationMs, type Session } from '@/domain/sessions/session';
import { DAY_MS } from '@/domain/time';
import { hasDifferentUtcOffset } from '@/domain/time-zone';
import { useNow } from '@/hooks/use-now';
import { saveSession } from '@/stores/sessions';

import { Figure, TrackFigures } from './session-figures';
import { useSessionText } from './use-session-text';

export function SessionSummaryCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const text = useSessionText();
  const { timeZone } = session.spot;
  const startTime = Date.parse(session.start);
  const isThisYear = new Date(startTime).getFullYear() === new Date(useNow(DAY_MS)).getFullYear();
  const heading = [
    text.formatStart(session, isThisYear ? 'shortWeekdayDayMonth' : 'shortWeekdayDate'),
    text.formatTimes(session),
    text.getActivityName(session),
  ].join(' · ');
  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="strong" style={styles.heading}>
          {heading}
        </AppText>
        {session.rating !== null && <Stars rating={session.rating} />}
      </View>
      {timeZone && hasDifferentUtcOffset(timeZone, startTime) && (
        <AppText variant="caption" color="textSecondary">
          {t('log.detail.spotTime')}
        </AppText>
      )}
      <View style={[styles.row, styles.figures]}>
        {session.track && <TrackFigures track={session.track} />}
        <Figure
          value={text.formatDuration(getSessionDurationMs(session))}
          label={t(isWaterSport(session.activity) ? 'log.totals.duration' : 'log.detail.duration')}
        />
      </View>
      {session.rating === null && (
        <>
          <Divider />
          <AppText variant="strong">{t('log.detail.rate')}</AppText>
          <StarInput
            label={t('log.detail.rate')}
            rating={null}
            onChange={(rating) => saveSession({ ...session, rating })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  heading: { flexGrow: 1, flexShrink: 1 },
  figures: { gap: SPACING.sm },
});
