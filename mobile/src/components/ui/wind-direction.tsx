import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';

import { AppText } from './app-text';
import { WindArrow } from './wind-arrow';

/** The arrow, pointing where the wind goes, and the name of where it comes from. */
export function WindDirection({ dirDeg }: { dirDeg: number | null }) {
  const { formatDirection } = useFormatter();
  return (
    <View style={styles.direction}>
      <WindArrow dirDeg={dirDeg} />
      <AppText variant="direction" isDense>
        {formatDirection(dirDeg)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  direction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
