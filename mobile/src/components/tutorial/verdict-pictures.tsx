import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShorePicture } from '@/components/shore/shore-picture';
import { AppText } from '@/components/ui/app-text';
import { LeadingPair } from '@/components/ui/leading-pair';
import { DividedList } from '@/components/ui/list';
import { ShoreDial } from '@/components/ui/shore-dial';
import { VerdictBadge, VerdictChip } from '@/components/ui/verdict';
import { RADIUS, SPACING } from '@/constants/theme';
import type { Sport } from '@/domain/activity';
import type { VerdictLevel } from '@/domain/verdict/verdict';
import { useFormatter } from '@/hooks/use-formatter';

import { PictureCard } from './picture-card';
import { WeekCells } from './week-cells';

const WIND_DIR_DEG = 225;
const VALUES = {
  windKt: 19,
  gustKt: 25,
  dirDeg: WIND_DIR_DEG,
  surfHeightM: null,
  surfPeriodS: null,
};
/** A beach that faces west, so that the wind is cross-on. */
const BEACH_POSITION = { lat: 47.556, lon: -3.137 };

export function VerdictPicture() {
  const { t } = useTranslation();
  return (
    <PictureCard tiltDeg={-3}>
      <View style={styles.shore}>
        <ShorePicture position={BEACH_POSITION} hour={VALUES} sport="kitesurf" />
        <AppText variant="title">{t('tutorial.pictures.beach')}</AppText>
        <LeadingPair activity={undefined} values={VALUES} />
      </View>
      <View style={[styles.row, styles.chips]}>
        <SportChip sport="kitesurf" level="go" />
        <SportChip sport="surf" level="no" />
      </View>
      <WeekCells
        hasWeekdays
        days={[
          [14, 18, 'likely'],
          'marginal',
          [13, 19, 'likely'],
          'no',
          'no',
          [15, 19, 'uncertain'],
        ]}
      />
    </PictureCard>
  );
}

export function ReasonsPicture() {
  const { t } = useTranslation();
  const { formatDirection, formatHeight, formatRain, formatSpeed } = useFormatter();
  const checks = [
    { name: 'wind', level: 'marginal', value: formatSpeed(27) },
    { name: 'swell', level: 'go', value: formatHeight(1.2) },
    { name: 'rain', level: 'go', value: formatRain(0) },
  ] as const;
  return (
    <PictureCard tiltDeg={2}>
      <View style={styles.row}>
        <ShoreDial size={72} orientationDeg={270} windDirDeg={WIND_DIR_DEG} />
        <View style={styles.verdict}>
          <SportChip sport="kitesurf" level="marginal" />
          <AppText variant="caption" color="textSecondary">
            {formatDirection(WIND_DIR_DEG)} · {t('shoreAngles.crossOn')}
          </AppText>
        </View>
      </View>
      <DividedList>
        {checks.map(({ name, level, value }) => (
          <View key={name} style={[styles.row, styles.check]}>
            <VerdictBadge level={level} />
            <AppText variant="label" style={styles.fill}>
              {t(`tutorial.pictures.${name}`)}
            </AppText>
            <AppText variant="value">{value}</AppText>
          </View>
        ))}
      </DividedList>
    </PictureCard>
  );
}

function SportChip({ sport, level }: { sport: Sport; level: VerdictLevel }) {
  const { t } = useTranslation();
  const text = `${t(`sports.${sport}`)} · ${t(`levels.${level}`)}`;
  return <VerdictChip sport={sport} level={level} text={text} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  shore: {
    alignItems: 'flex-start',
    gap: SPACING.md,
    margin: -SPACING.lg,
    marginBottom: 0,
    padding: SPACING.lg,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  chips: { flexWrap: 'wrap', marginTop: SPACING.xs },
  verdict: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  check: { paddingVertical: SPACING.sm },
});
