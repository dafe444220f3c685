import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { Session } from '@/domain/sessions/session';
import {
  listWindSuggestions,
  MIN_BEST_SESSION_COUNT,
  type WindSuggestion,
} from '@/domain/sessions/session-log';
import { useFormatter } from '@/hooks/use-formatter';
import { saveActivity, useActivities } from '@/stores/activities';
import { requestConfirmation } from '@/stores/confirmation';

/** A word joiner follows the dash, so that a range stays on one line. */
const NO_BREAK_DASH = '–\u2060';

export function BestSessionsCard({ sessions }: { sessions: Session[] }) {
  const { t } = useTranslation();
  const suggestions = listWindSuggestions(sessions, useActivities());
  if (suggestions.length === 0) return null;
  return (
    <Card
      title={t('log.best.title')}
      info={t('log.best.info', { count: MIN_BEST_SESSION_COUNT })}
      style={styles.card}
    >
      {suggestions.map((suggestion) => (
        <SuggestionRow key={suggestion.activity.id} {...suggestion} />
      ))}
    </Card>
  );
}

function SuggestionRow(suggestion: WindSuggestion) {
  const { activity, riddenMinKt, riddenMaxKt, windMinKt, windMaxKt } = suggestion;
  const { t } = useTranslation();
  const { formatActivityName, formatSpeed, formatSpeedRange } = useFormatter();
  const activityName = formatActivityName(activity);
  const range = formatSpeedRange(windMinKt, windMaxKt);
  const riddenRange =
    riddenMinKt === riddenMaxKt
      ? formatSpeed(riddenMaxKt)
      : formatSpeedRange(riddenMinKt, riddenMaxKt);
  const isMaximumRaised = windMaxKt > activity.windMaxKt;

  async function applySuggestion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('log.best.confirmTitle'),
      message: t(isMaximumRaised ? 'log.best.confirmRaise' : 'log.best.confirmMessage', {
        activity: activityName,
        currentRange: formatSpeedRange(activity.windMinKt, activity.windMaxKt),
        newRange: range,
      }),
      confirmLabel: t('log.best.confirm', { range }),
      isDestructive: false,
    });
    if (isConfirmed) saveActivity({ ...activity, windMinKt, windMaxKt });
  }

  return (
    <View>
      <AppText>
        {/* Trans parses tags, so the rider's own activity name is escaped. */}
        <Trans
          i18nKey="log.best.range"
          values={{ activity: activityName, range: riddenRange.replace('–', NO_BREAK_DASH) }}
          components={{ strong: <AppText variant="strong" /> }}
          tOptions={{ interpolation: { escapeValue: true } }}
          shouldUnescape
        />
      </AppText>
      <TextButton
        label={t('log.best.apply')}
        aria-label={t('log.best.applyFor', { activity: activityName })}
        onPress={() => void applySuggestion()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
});
