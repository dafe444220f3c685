import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DataCredits } from '@/components/forecast/data-credits';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { BackButton, Screen, screenStyles } from '@/components/ui/screen';
import { RADIUS, SPACING } from '@/constants/theme';
import { isWaterSport } from '@/domain/activity';
import type { Session } from '@/domain/sessions/session';
import { hasProvisionalHours } from '@/domain/sessions/session-snapshot';
import { useColors } from '@/hooks/use-colors';
import { MISSING_VALUE } from '@/lib/formatter';
import { useSession } from '@/stores/sessions';

import { ComparisonCard, TrackComparisonCard } from './comparison-card';
import { LogSkeleton } from './log-skeleton';
import { SessionDial } from './session-dial';
import { SessionNotes } from './session-notes';
import { SessionPicture } from './session-picture';
import { SessionRating } from './session-rating';
import { useSessionText } from './use-session-text';

const PICTURE_HEIGHT = 120;

export function CompareScreen() {
  const { t } = useTranslation();
  const { firstId, secondId } = useLocalSearchParams<{ firstId?: string; secondId?: string }>();
  const { session: first, isLoading } = useSession(firstId);
  const { session: second } = useSession(secondId);
  if (!isLoading && !(first && second)) return <NotFoundScreen />;
  return (
    <Screen title={t('log.compare.title')} headerLeft={<BackButton />}>
      {first && second ? <Comparison first={first} second={second} /> : <LogSkeleton />}
    </Screen>
  );
}

function Comparison({ first, second }: { first: Session; second: Session }) {
  const { t } = useTranslation();
  const colors = useColors();
  const hasTrack = first.track !== null || second.track !== null;
  return (
    <ScrollView>
      <View
        style={[
          styles.columns,
          styles.headings,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        <SessionHeading session={first} hasPicture={hasTrack} />
        <SessionHeading session={second} hasPicture={hasTrack} />
      </View>
      <View style={screenStyles.content}>
        {hasTrack && <TrackComparisonCard first={first} second={second} />}
        <ProvisionalBanner session={first} />
        <ProvisionalBanner session={second} />
        <ComparisonCard first={first} second={second} />
        <Card title={t('log.gearAndNotes')}>
          <View style={styles.columns}>
            {[first, second].map((session, index) => (
              <View key={index} style={styles.column}>
                <SessionNotes session={session} emptyText={MISSING_VALUE} />
              </View>
            ))}
          </View>
        </Card>
        <DataCredits />
      </View>
    </ScrollView>
  );
}

function SessionHeading({ session, hasPicture }: { session: Session; hasPicture: boolean }) {
  const text = useSessionText();
  return (
    <View style={[styles.column, styles.heading]}>
      <AppText variant="title" role="heading" isCentered isDense style={styles.spotName}>
        {text.getSpotName(session)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {`${text.formatStart(session, 'shortWeekdayDate')}\n${text.formatStartTime(session)} · ${text.getActivityName(session)}`}
      </AppText>
      <SessionRating rating={session.rating} />
      {hasPicture && (
        <SessionPicture
          track={session.track}
          position={session.spot}
          isOnWater={isWaterSport(session.activity)}
          height={PICTURE_HEIGHT}
          style={styles.picture}
        />
      )}
      <SessionDial session={session} />
    </View>
  );
}

function ProvisionalBanner({ session }: { session: Session }) {
  const { t } = useTranslation();
  const text = useSessionText();
  if (!hasProvisionalHours(session.snapshot)) return null;
  const names = {
    spot: text.getSpotName(session),
    date: text.formatStart(session, 'shortWeekdayDate'),
  };
  return <Banner icon="time-outline" message={t('log.compare.provisional', names)} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
  headings: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderBottomWidth: 1 },
  heading: { alignItems: 'center', gap: SPACING.xxs },
  picture: {
    alignSelf: 'stretch',
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  // Takes the spare height, which aligns both dials when only one name wraps.
  spotName: { flexGrow: 1, alignSelf: 'stretch' },
});
