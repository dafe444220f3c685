import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard, HeroText } from '@/components/ui/hero-card';
import { Touchable } from '@/components/ui/touchable';
import { ValueTile } from '@/components/ui/value-tile';
import { useWindowText } from '@/components/window/use-window-text';
import { SPACING } from '@/constants/theme';
import type { SpotWindow } from '@/domain/planner/planner';
import { useNextSession } from '@/hooks/forecast/use-next-session';
import { useFormatter } from '@/hooks/use-formatter';
import type { SpotState } from '@/queries/spot-state';

import { openPlanner } from './open-planner';

export function NextSessionCard({ states }: { states: SpotState[] }) {
  const { t } = useTranslation();
  const session = useNextSession(states);
  if (session.status === 'found') {
    return <FoundSession spotWindow={session.spotWindow} isPartial={session.isPartial} />;
  }
  return (
    <SessionLayout
      heading={t('spots.nextSession.title')}
      title={t(`spots.nextSession.${session.status}.title`)}
      message={t(`spots.nextSession.${session.status}.message`)}
    />
  );
}

function FoundSession({ spotWindow, isPartial }: { spotWindow: SpotWindow; isPartial: boolean }) {
  const { t } = useTranslation();
  const { formatActivityName, formatSpeedValue, speedUnitLabel } = useFormatter();
  const { timeText, shoreText, windText, windKt } = useWindowText(spotWindow);
  const { spot, activity } = spotWindow;
  return (
    <SessionLayout
      heading={t(isPartial ? 'spots.nextSession.partialTitle' : 'spots.nextSession.title')}
      title={timeText}
      message={t('spots.nextSession.location', {
        activity: formatActivityName(activity),
        spot: spot.name,
      })}
      note={shoreText}
      tile={<ValueTile value={formatSpeedValue(windKt)} unit={speedUnitLabel} windKt={windKt} />}
      tileLabel={windText}
      activityId={activity.id}
    />
  );
}

interface SessionLayoutProps {
  heading: string;
  title: string;
  message: string;
  /** Follows `message`, and is never truncated. */
  note?: string;
  tile?: ReactNode;
  tileLabel?: string;
  activityId?: string;
}

/** Always three lines, so that the list below does not move when the state changes. */
function SessionLayout(props: SessionLayoutProps) {
  const { heading, title, message, note, tile, tileLabel, activityId } = props;
  const { t } = useTranslation();
  return (
    <Touchable
      label={[heading, title, message, note, tileLabel].filter(Boolean).join(', ')}
      accessibilityHint={t('planner.open')}
      onPress={() => openPlanner(activityId)}
    >
      <HeroCard style={styles.card}>
        <View style={styles.top}>
          <View style={styles.titles}>
            <HeroText variant="overline" numberOfLines={1} isDense>
              {heading}
            </HeroText>
            <HeroText variant="title" numberOfLines={1} adjustsFontSizeToFit isDense>
              {title}
            </HeroText>
          </View>
          {tile}
        </View>
        <View style={styles.bottom}>
          <HeroText variant="caption" numberOfLines={1} isDense style={styles.message}>
            {message}
          </HeroText>
          {note && (
            <HeroText
              variant="caption"
              numberOfLines={1}
              isDense
              style={styles.note}
            >{`\u00A0· ${note}`}</HeroText>
          )}
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, gap: SPACING.xxs },
  bottom: { flexDirection: 'row' },
  message: { flexShrink: 1 },
  note: { flexShrink: 0 },
});
