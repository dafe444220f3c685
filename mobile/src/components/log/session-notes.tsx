import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { splitEntries } from '@/domain/sessions/gear-notes';
import type { Session } from '@/domain/sessions/session';
import { useColors } from '@/hooks/use-colors';

export function SessionNotes({ session, emptyText }: { session: Session; emptyText: string }) {
  const colors = useColors();
  const { gearNotes, notes } = session;
  return (
    <View style={styles.notes}>
      {gearNotes !== '' && (
        <View style={styles.gear}>
          {splitEntries(gearNotes).map((entry, index) => (
            <AppText
              key={index}
              variant="caption"
              style={[styles.entry, { backgroundColor: colors.muted }]}
            >
              {entry}
            </AppText>
          ))}
        </View>
      )}
      {notes !== '' && <AppText>{notes}</AppText>}
      {gearNotes === '' && notes === '' && <AppText color="textSecondary">{emptyText}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.sm },
  gear: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  entry: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.lg,
  },
});
