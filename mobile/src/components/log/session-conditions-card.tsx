import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatWaves } from '@/components/forecast/format-waves';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { tileStyles, ValueTile } from '@/components/ui/value-tile';
import { SPACING } from '@/constants/theme';
import { isLedBySwell } from '@/domain/activity';
import type { Session } from '@/domain/sessions/session';
import { summarizeSession } from '@/domain/sessions/session-summary';
import { useFormatter } from '@/hooks/use-formatter';

import { SessionTideRow } from './session-tide-row';
import { SWELL_MEASURE_NAMES, useMeasures, WIND_MEASURE_NAMES } from './use-measures';
import { useWindDirection } from './use-wind-direction';

/** Leads with the wind, or with the swell for surf. */
export function SessionConditionsCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDirection, formatSpeed, formatTemperature } = formatter;
  const measures = useMeasures(session);
  const { text: windDirection, dirDeg, orientationDeg } = useWindDirection(session);
  const { windKt, gustKt, swellM, swellPeriodS, swellDirDeg, tempC } = summarizeSession(session);
  const isSwellFirst = isLedBySwell(session.activity) && Boolean(swellM);

  function formatSwell(swell: string): string {
    if (swellDirDeg === null) return swell;
    return t('log.conditions.swellFrom', { swell, direction: formatDirection(swellDirDeg) });
  }

  // Without a shore angle, `windDirection` is a lone compass point.
  const windTitle =
    dirDeg !== null && orientationDeg === null
      ? t('log.conditions.windFrom', { direction: windDirection })
      : windDirection;
  const windText = t('wind.pair', { wind: formatSpeed(windKt), gust: formatSpeed(gustKt) });
  const details = [
    isSwellFirst && `${windText} · ${windDirection}`,
    !isSwellFirst && swellM && formatSwell(formatWaves(formatter, swellM, swellPeriodS)),
    tempC !== null && t('log.conditions.air', { temperature: formatTemperature(tempC) }),
  ];

  return (
    <Card title={t('log.conditions.title')} info={t('log.conditions.info')}>
      <View style={styles.row}>
        <View style={tileStyles.pair}>
          {(isSwellFirst ? SWELL_MEASURE_NAMES : WIND_MEASURE_NAMES).map((name, index) => (
            <View
              key={name}
              accessible
              aria-label={`${t(`log.measures.${name}`)}, ${measures[name].description}`}
            >
              <ValueTile
                {...measures[name].tile}
                {...(name === 'gustKt' && { unit: t('wind.gust') })}
                side={index === 0 ? 'left' : 'right'}
              />
            </View>
          ))}
        </View>
        <View style={styles.text}>
          <AppText variant="strong">
            {isSwellFirst ? formatSwell(t('log.measures.swellM')) : windTitle}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      <SessionTideRow session={session} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
