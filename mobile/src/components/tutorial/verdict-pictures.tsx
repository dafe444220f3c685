import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { DividedList } from '@/components/ui/list';
import { ShoreDial } from '@/components/ui/shore-dial';
import { VerdictBadge, VerdictChip } from '@/components/ui/verdict';
import { WindArrow } from '@/components/ui/wind-arrow';
import { WindPair } from '@/components/ui/wind-pair';
import { SPACING } from '@/constants/theme';
import type { Sport } from '@/domain/activity';
import type { VerdictLevel } from '@/domain/verdict/verdict';
import { useFormatter } from '@/hooks/use-formatter';

import { PictureCard } from './picture-card';

const WIND_DIR_DEG = 225;

export function VerdictPicture() {
  const { t } = useTranslation();
  const { formatDirection } = useFormatter();
  return (
    <PictureCard tiltDeg={-3}>
      <View style={styles.row}>
        <AppText variant="title" style={styles.fill}>
          {t('tutorial.pictures.beach')}
        </AppText>
        <Icon name="star" color="star" />
      </View>
      <View style={styles.row}>
        <WindPair windKt={19} gustKt={25} />
        <WindArrow dirDeg={WIND_DIR_DEG} />
        <AppText variant="value">{formatDirection(WIND_DIR_DEG)}</AppText>
      </View>
      <View style={[styles.row, styles.chips]}>
        <SportChip sport="kitesurf" level="go" />
        <SportChip sport="surf" level="no" />
        <SportChip sport="wingfoil" level="marginal" />
      </View>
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
  chips: { flexWrap: 'wrap', marginTop: SPACING.xs },
  verdict: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  check: { paddingVertical: SPACING.sm },
});
