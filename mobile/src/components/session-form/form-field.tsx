import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '@/components/ui/text-field';

export function FormField({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <FieldLabel label={label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
