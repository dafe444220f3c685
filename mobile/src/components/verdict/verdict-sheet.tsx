import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { DividedList } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { VerdictBadge, VerdictChip } from '@/components/ui/verdict';
import { SPACING } from '@/constants/theme';
import type { Activity } from '@/domain/activity';
import type { ForecastHour, SpotForecast } from '@/domain/forecast/forecast';
import { listForecastDays } from '@/domain/forecast/forecast-days';
import type { Spot } from '@/domain/spot';
import { computeVerdict, type CheckStatus, type VerdictLevel } from '@/domain/verdict/verdict';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { capitalize } from '@/lib/capitalize';
import { describeChecks, type CheckDescription } from '@/lib/verdict-checks';
import { listVerdictReasons } from '@/lib/verdict-reasons';

const STATUS_LEVELS: Record<CheckStatus, VerdictLevel> = {
  pass: 'go',
  unused: 'go',
  marginal: 'marginal',
  fail: 'no',
  missing: 'noData',
  skipped: 'noData',
};

interface VerdictSheetProps {
  spot: Spot;
  forecast: SpotForecast;
  hour: ForecastHour;
  activity: Activity;
  onClose: () => void;
}

/** Explains one hour's verdict for one activity, check by check. */
export function VerdictSheet({ spot, forecast, hour, activity, onClose }: VerdictSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { timeZone } = forecast;
  const { orientationDeg } = spot;
  const verdict = computeVerdict(hour, activity, orientationDeg);
  const day = listForecastDays(forecast, now).find(({ end }) => hour.time < end);
  const context = { verdict, hour, activity, t, formatter };
  const checks = describeChecks({
    ...context,
    orientationDeg,
    timeZone,
    sunTimes: day?.sunTimes ?? null,
  });
  const activityName = formatter.formatActivityName(activity);
  const chipText = t('verdict.chip', {
    activity: activityName,
    level: t(`levels.${verdict.level}`),
  });

  function openForm(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet
      title={formatter.formatDate(hour.time, 'EEEE HH:mm', timeZone)}
      accessory={<VerdictChip level={verdict.level} sport={activity.sport} text={chipText} />}
      onClose={onClose}
    >
      <AppText variant="prose">{listVerdictReasons(context).join(' ')}</AppText>
      {verdict.offshore === 'skipped' && (
        <Banner
          message={t('spots.offshoreUnchecked')}
          action={{ label: t('spots.setOrientation'), onPress: () => openForm(`/spot/${spot.id}`) }}
        />
      )}
      <DividedList>
        {checks.map((description) => (
          <CheckRow key={description.check} status={verdict[description.check]} {...description} />
        ))}
      </DividedList>
      <Button
        variant="secondary"
        label={t('verdict.editActivity', { activity: activityName })}
        onPress={() => openForm(`/activity/${activity.id}`)}
      />
    </Sheet>
  );
}

function CheckRow({ check, status, value, note }: CheckDescription & { status: CheckStatus }) {
  const { t } = useTranslation();
  const name = t(`verdict.checks.${check}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${value}, ${t(`verdict.statuses.${status}`)}. ${note}`}
      style={styles.row}
    >
      <VerdictBadge level={STATUS_LEVELS[status]} />
      <AppText variant="strong">{name}</AppText>
      <View style={styles.result}>
        <AppText variant="value">{capitalize(value)}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  result: { flex: 1, alignItems: 'flex-end' },
  note: { textAlign: 'right' },
});
