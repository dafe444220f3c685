import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { SPACING } from '@/constants/theme';
import type { Session } from '@/domain/sessions/session';
import {
  filterSessions,
  groupSessionsByMonth,
  listDistinctSessions,
  type SessionFilter,
} from '@/domain/sessions/session-log';
import { useFormatter } from '@/hooks/use-formatter';

import { FilterStrip } from './filter-strip';
import { SessionRow } from './session-row';
import { useSessionText } from './use-session-text';

const EMPTY_FILTER: SessionFilter = { activityId: null, spotId: null };

interface SessionListProps {
  sessions: Session[];
  /** Drawn above the filters. */
  header?: ReactNode;
  /** Makes the rows checkboxes. Null selects none. */
  selectedId?: string | null;
  onPress: (sessionId: string) => void;
}

/** The filters and the sessions by month. Only mounted rows format their dates. */
export function SessionList({ sessions, header, selectedId, onPress }: SessionListProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const text = useSessionText();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const sections = groupSessionsByMonth(filterSessions(sessions, filter)).map((month) => ({
    key: `${month.year}-${month.monthIndex}`,
    time: new Date(month.year, month.monthIndex, 15).getTime(),
    data: month.sessions,
  }));
  const activityOptions = listDistinctSessions(sessions, 'activityId').map((session) => ({
    id: session.activityId,
    label: text.getActivityName(session),
    sport: text.getActivity(session).sport,
  }));
  const spotOptions = listDistinctSessions(sessions, 'spotId').map((session) => ({
    id: session.spotId,
    label: text.getSpotName(session),
  }));

  return (
    <SectionList
      testID="session-list"
      sections={sections}
      extraData={selectedId}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View>
          {header && <View style={styles.header}>{header}</View>}
          <FilterStrip
            label={t('log.filters.activity')}
            allLabel={t('log.filters.allActivities')}
            options={activityOptions}
            selectedId={filter.activityId}
            onSelect={(activityId) => setFilter({ ...filter, activityId })}
          />
          <FilterStrip
            label={t('log.filters.spot')}
            allLabel={t('log.filters.allSpots')}
            options={spotOptions}
            selectedId={filter.spotId}
            onSelect={(spotId) => setFilter({ ...filter, spotId })}
          />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.noMatch}>
          <AppText color="textSecondary" isCentered>
            {t('log.filters.noMatch')}
          </AppText>
          <TextButton label={t('log.filters.clear')} onPress={() => setFilter(EMPTY_FILTER)} />
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.month}>
          <SectionTitle title={formatDate(section.time, 'monthYear')} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <SessionRow
          session={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isSelected={selectedId === undefined ? undefined : item.id === selectedId}
          onPress={onPress}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  month: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  noMatch: { alignItems: 'center', padding: SPACING.xl },
});
