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
      <IconTile>
        <Icon name={icon} color="brand" />
      </IconTile>
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
});
