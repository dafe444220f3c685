import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';

export function SafetyStopLine({ text }: { text: string }) {
  return (
    <View style={styles.line}>
      <Icon name="warning" size={15} color="onNo" />
      <AppText variant="captionStrong" color="onNo" style={styles.lineText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lineText: { flex: 1 },
});
