import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { Session } from '@/domain/sessions/session';

export function SessionNotes({ session, emptyText }: { session: Session; emptyText: string }) {
  const { gearNotes, notes } = session;
  return (
    <View style={styles.notes}>
      {gearNotes !== '' && <AppText variant="strong">{gearNotes}</AppText>}
      {notes !== '' && <AppText>{notes}</AppText>}
      {gearNotes === '' && notes === '' && <AppText color="textSecondary">{emptyText}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.xxs },
});
