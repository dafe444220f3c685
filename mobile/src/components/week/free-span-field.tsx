import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { FreeSpan } from '@/domain/planner/free-hours';

import { FreeSpanBar } from './free-span-bar';
import { FreeSpanSheet } from './free-span-sheet';
import { useFreeSpanText } from './use-free-span-text';

interface FreeSpanFieldProps {
  title: string;
  span: FreeSpan;
  onChange: (span: FreeSpan) => void;
}

/** A span that is dragged on its bar, or set with buttons in the sheet that its row opens. */
export function FreeSpanField({ title, span, onChange }: FreeSpanFieldProps) {
  const formatSpan = useFreeSpanText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A drag is stored once, when it ends, since each change plans every spot again.
  const [draggedSpan, setDraggedSpan] = useState<FreeSpan | null>(null);
  const spanText = formatSpan(draggedSpan ?? span);

  return (
    <View>
      <Touchable
        label={`${title}, ${spanText}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="value" isDense style={styles.value}>
          {spanText}
        </AppText>
        <Icon name="chevron-forward" size={16} color="fieldBorder" />
      </Touchable>
      <FreeSpanBar
        testId={`free-span-${title}`}
        span={span}
        draggedSpan={draggedSpan}
        onDrag={setDraggedSpan}
        onChange={onChange}
      />
      {isSheetOpen && (
        <FreeSpanSheet {...{ title, span, onChange }} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
  value: { paddingRight: SPACING.xxs },
});
