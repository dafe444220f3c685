import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/button';
import { Card, SectionTitle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Divider } from '@/components/ui/list';
import { VerdictChip } from '@/components/ui/verdict';
import { SPACING } from '@/constants/theme';
import { SUMMARY_DAYS, type ActivityFacts, type SpotFacts } from '@/domain/planner/day-facts';
import { useFormatter } from '@/hooks/use-formatter';
import type { Summary } from '@/lib/summary/draft';

export function TranscriptCard({ summary, onReplay }: { summary: Summary; onReplay: () => void }) {
  const { t } = useTranslation();
  const { facts, paragraphs, source } = summary;
  const ratedSpots = facts.spots.filter(
    ({ isFeatured, activities }) => isFeatured && activities.length > 0,
  );
  return (
    <Card testID="transcript" style={styles.card}>
      {paragraphs.map(({ text, isWarning }, index) =>
        isWarning ? (
          <View key={index} style={styles.warning}>
            <Icon name="warning" size={18} color="onNo" />
            <AppText variant="label" color="onNo" style={styles.rowText}>
              {text}
            </AppText>
          </View>
        ) : (
          <AppText key={index} variant="prose" selectable>
            {text}
          </AppText>
        ),
      )}
      <Divider />
      {SUMMARY_DAYS.map((day) => {
        const daySpots = ratedSpots.filter((spotFacts) => spotFacts.day === day);
        return (
          <Fragment key={day}>
            {daySpots.length > 0 && <SectionTitle title={t(`assistant.verdictsTitle.${day}`)} />}
            {daySpots.map((spotFacts) => (
              <SpotChips key={spotFacts.spot.id} {...spotFacts} now={facts.createdAt} />
            ))}
          </Fragment>
        );
      })}
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary" style={styles.rowText}>
          {t(`assistant.sources.${source}`)}
        </AppText>
        <IconButton
          icon="play-circle-outline"
          color="brand"
          size={30}
          label={t('assistant.replay')}
          onPress={onReplay}
        />
      </View>
    </Card>
  );
}

function SpotChips({ spot, timeZone, activities, now }: SpotFacts & { now: number }) {
  const { t } = useTranslation();
  const { formatActivityName, formatTime } = useFormatter();

  function formatChipText({ activity, level, bestTime = now }: ActivityFacts): string {
    const isBestTimeUpcoming = bestTime > now && (level === 'go' || level === 'marginal');
    return t(isBestTimeUpcoming ? 'verdict.chipAt' : 'verdict.chip', {
      activity: formatActivityName(activity),
      level: t(`levels.${level}`),
      time: formatTime(bestTime, timeZone),
    });
  }

  return (
    <View style={styles.spot}>
      <AppText variant="label">{spot.name}</AppText>
      <View style={styles.chips}>
        {activities.map((facts) => (
          <VerdictChip
            key={facts.activity.id}
            level={facts.level}
            sport={facts.activity.sport}
            text={formatChipText(facts)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  warning: { flexDirection: 'row', gap: SPACING.sm },
  rowText: { flex: 1 },
  spot: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
