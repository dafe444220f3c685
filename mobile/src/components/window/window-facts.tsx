import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { DividedList } from '@/components/ui/list';
import { SportIcon, WavesIcon } from '@/components/ui/sport-icon';
import { SPACING } from '@/constants/theme';
import { isLedBySwell, isWaterSport } from '@/domain/activity';
import { getExtent } from '@/domain/extent';
import type { SpotForecast } from '@/domain/forecast/forecast';
import type { SpotWindow } from '@/domain/planner/planner';
import type { WindowChange } from '@/domain/planner/window-change';
import { useSpotTide } from '@/hooks/forecast/use-spot-tide';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { capitalize } from '@/lib/capitalize';
import {
  formatChange,
  formatChangeLabel,
  formatSea,
  formatWindowTide,
} from '@/lib/window-fact-text';

import { useWindowText } from './use-window-text';

interface WindowFactsProps {
  spotWindow: SpotWindow;
  forecast: SpotForecast | undefined;
  change: WindowChange | undefined;
}

interface Fact {
  icon: ReactNode;
  label: string;
  /** Joined by commas. A fact without any is left out. */
  values: (string | false | undefined)[];
}

/** The conditions, the tide, the gear and what has changed, one row each. */
export function WindowFacts({ spotWindow, forecast, change }: WindowFactsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDirection } = formatter;
  const now = useNow();
  const { spot, activity, window, timeZone } = spotWindow;
  const { tide } = useSpotTide(spot, forecast);
  const texts = useWindowText(spotWindow);
  const { windRangeText, swellText, shoreText, gustKt, dirDeg, surfDirDeg } = texts;
  const { gearText, wetsuitText, waterText } = texts;
  const airTempC = getExtent(window.hours.map(({ tempC }) => tempC)).max;
  const isSwellFirst = isLedBySwell(activity);

  const wind: Fact = {
    icon: <Icon name="flag-outline" />,
    label: t('windows.sheet.wind'),
    values: [
      dirDeg === null ? windRangeText : `${windRangeText} ${formatDirection(dirDeg)}`,
      gustKt !== null && t('windows.sheet.gusts', { gust: formatter.formatSpeedValue(gustKt) }),
      shoreText,
    ],
  };
  const swell: Fact = {
    icon: <WavesIcon size={20} color="textSecondary" />,
    label: t('windows.sheet.swell'),
    values: isSwellFirst
      ? [
          swellText,
          surfDirDeg !== null &&
            t('windows.sheet.from', { direction: formatDirection(surfDirDeg) }),
        ]
      : [isWaterSport(activity) && formatSea(t, formatter, window)],
  };
  const facts: Fact[] = [
    ...(isSwellFirst ? [swell, wind] : [wind, swell]),
    {
      icon: <Icon name="swap-vertical-outline" />,
      label: t('tides.title'),
      values: [formatWindowTide(t, formatter, tide, spotWindow)],
    },
    {
      icon: <Icon name="thermometer-outline" />,
      label: t('windows.sheet.temperature'),
      values: [
        airTempC !== null &&
          t('windows.sheet.air', { temperature: formatter.formatDegrees(airTempC) }),
        waterText,
      ],
    },
    {
      icon: <SportIcon sport={activity.sport} size={20} color="textSecondary" />,
      label: t('windows.sheet.take'),
      values: [gearText, wetsuitText],
    },
  ];
  if (change) {
    facts.push({
      icon: <Icon name="trending-up-outline" />,
      label: formatChangeLabel(t, formatter, change.seenAt, now, timeZone),
      values: [formatChange(t, formatter, change, activity)],
    });
  }

  return (
    <DividedList>
      {facts.map((fact) => fact.values.some(Boolean) && <FactRow key={fact.label} {...fact} />)}
    </DividedList>
  );
}

function FactRow({ icon, label, values }: Fact) {
  return (
    <View accessible style={styles.row}>
      {icon}
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong" style={styles.value}>
        {capitalize(values.filter(Boolean).join(', '))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 11 },
  label: { maxWidth: '45%' },
  value: { flex: 1, textAlign: 'right' },
});
