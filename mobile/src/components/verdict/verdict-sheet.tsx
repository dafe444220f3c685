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
import { type CheckStatus, CHECK_NAMES, type CheckName } from '@/domain/verdict/check-names';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';
import { computeVerdict, type VerdictLevel } from '@/domain/verdict/verdict';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { capitalize } from '@/lib/capitalize';
import { CHECK_TEXTS, type CheckText } from '@/lib/verdict/check-texts';
import { listVerdictReasons } from '@/lib/verdict/verdict-reasons';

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
  conditions: SpotConditions;
  forecast: SpotForecast;
  hour: ForecastHour;
  activity: Activity;
  onClose: () => void;
}

/** Explains one hour's verdict for one activity, check by check. */
export function VerdictSheet(props: VerdictSheetProps) {
  const { spot, conditions, forecast, hour, activity, onClose } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { timeZone } = forecast;
  const verdict = computeVerdict(hour, activity, conditions);
  const day = listForecastDays(forecast, now).find(({ end }) => hour.time < end);
  const sunTimes = day?.sunTimes ?? null;
  const context = { verdict, hour, activity, conditions, sunTimes, timeZone, t, formatter };
  const rows = CHECK_NAMES.map((check) => ({ check, ...CHECK_TEXTS[check](context) }));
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
        {rows
          .filter(({ isHidden }) => !isHidden)
          .map((row) => (
            <CheckRow key={row.check} status={verdict[row.check]} {...row} />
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

function CheckRow({
  check,
  status,
  value,
  note,
}: CheckText & { check: CheckName; status: CheckStatus }) {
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
