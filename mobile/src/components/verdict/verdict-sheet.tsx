import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { DividedList } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { VerdictChip } from '@/components/ui/verdict';
import type { Activity } from '@/domain/activity';
import type { ForecastHour, SpotForecast } from '@/domain/forecast/forecast';
import { listForecastDays } from '@/domain/forecast/forecast-days';
import type { Spot } from '@/domain/spot';
import { CHECK_NAMES, type CheckStatus } from '@/domain/verdict/check-names';
import type { SpotConditions } from '@/domain/verdict/spot-conditions';
import { computeVerdict } from '@/domain/verdict/verdict';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { CHECK_TEXTS, type CheckText } from '@/lib/verdict/check-texts';
import { listVerdictReasons } from '@/lib/verdict/verdict-reasons';

import { CheckRow } from './check-row';

/** The checks that decide the verdict come first. */
const STATUS_RANKS: Record<CheckStatus, number> = {
  fail: 0,
  missing: 1,
  marginal: 2,
  pass: 3,
  unused: 3,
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
  const rows = CHECK_NAMES.map((check) => ({
    check,
    status: verdict[check],
    text: CHECK_TEXTS[check](context),
  }))
    .filter(({ status, text }) => status !== 'unused' || text.isAlwaysListed)
    .sort((a, b) => STATUS_RANKS[a.status] - STATUS_RANKS[b.status]);
  const chipText = t('verdict.chip', {
    activity: formatter.formatActivityName(activity),
    level: t(`levels.${verdict.level}`),
  });

  function openSetting({ form, section }: NonNullable<CheckText['setting']>): void {
    onClose();
    const id = form === 'spot' ? spot.id : activity.id;
    router.push({ pathname: `/${form}/[id]`, params: { id, section } });
  }

  return (
    <Sheet
      title={formatter.formatDateTime(hour.time, 'shortWeekdayDayMonth', timeZone)}
      accessory={<VerdictChip level={verdict.level} sport={activity.sport} text={chipText} />}
      onClose={onClose}
    >
      <AppText variant="prose">{listVerdictReasons(context).join(' ')}</AppText>
      <DividedList>
        {rows.map((row) => (
          <CheckRow key={row.check} {...row} onOpenSetting={openSetting} />
        ))}
      </DividedList>
    </Sheet>
  );
}
