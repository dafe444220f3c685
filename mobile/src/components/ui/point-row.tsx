import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconTile } from './list';

interface PointRowProps {
  icon: IconName;
  title: string;
  text: string;
}

/** A non-interactive text row of a ListCard. */
export function PointRow({ icon, title, text }: PointRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <IconTile>
          <Icon name={icon} color="brand" />
        </IconTile>
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
