import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Divider } from '@/components/ui/list';
import { Touchable } from '@/components/ui/touchable';
import { SHADOWS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { moveChecklistItem, toggleChecklistItem, useChecklistValue } from '@/stores/checklists';

const HANDLE_DRAG_DELAY_MS = 100;

interface ItemRowProps {
  checklistId: string;
  itemId: string;
  isDragged: boolean;
  onDragStart: () => void;
}

export function ItemRow({ checklistId, itemId, isDragged, onDragStart }: ItemRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const item = useChecklistValue(checklistId, ({ items }) => items.find(({ id }) => id === itemId));
  if (!item) return null;

  function toggleItem(): void {
    void selectionAsync();
    toggleChecklistItem(checklistId, itemId);
  }

  return (
    <View style={[styles.container, { backgroundColor: colors.card }, isDragged && styles.dragged]}>
      <View style={styles.row}>
        <Touchable
          label={item.text}
          role="checkbox"
          aria-checked={item.done}
          accessibilityActions={[
            { name: 'moveUp', label: t('actions.moveUp') },
            { name: 'moveDown', label: t('actions.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveChecklistItem(checklistId, itemId, nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          onPress={toggleItem}
          onLongPress={onDragStart}
          style={styles.checkbox}
        >
          <Icon
            name={item.done ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={item.done ? 'go' : 'textSecondary'}
          />
          <AppText
            variant="rowTitle"
            color={item.done ? 'textSecondary' : 'text'}
            style={[styles.text, item.done && styles.doneText]}
          >
            {item.text}
          </AppText>
        </Touchable>
        {/* Screen readers use the checkbox's move actions instead. */}
        <IconButton
          aria-hidden
          tabIndex={-1}
          icon="reorder-two-outline"
          color="fieldBorder"
          label={t('checklists.dragHint')}
          delayLongPress={HANDLE_DRAG_DELAY_MS}
          onLongPress={onDragStart}
        />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  dragged: { boxShadow: SHADOWS.floating },
  row: { flexDirection: 'row', marginRight: -SPACING.md },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
});
