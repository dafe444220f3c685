import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { TextButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Divider } from '@/components/ui/list';
import { FieldError } from '@/components/ui/text-field';
import { FONTS, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { MAX_CHECKLIST_ITEM_COUNT } from '@/domain/checklist';
import { useColors } from '@/hooks/use-colors';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createItemTextSchema } from '@/lib/forms/checklist-form';

interface NewItemFieldProps {
  isAtItemLimit: boolean;
  onAdd: (text: string) => void;
}

/** Keeps the focus after each item. On back, adds valid text or confirms its discard. */
export function NewItemField({ isAtItemLimit, onAdd }: NewItemFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const errorMessage =
    isAtItemLimit && hasText
      ? t('checklists.item.limit', { limit: MAX_CHECKLIST_ITEM_COUNT })
      : createItemTextSchema(t).safeParse(text).error?.issues[0]?.message;

  function submitText(): void {
    if (!hasText || errorMessage) return;
    onAdd(text.trim());
    setText('');
  }

  useDiscardGuard(errorMessage !== undefined);
  useEffect(() => navigation.addListener('beforeRemove', submitText));

  return (
    <View style={[styles.container, errorMessage !== undefined && styles.invalid]}>
      <Divider />
      <View style={styles.row}>
        <Icon name="add-circle-outline" size={26} color="brand" />
        <TextInput
          aria-label={t('checklists.item.add')}
          placeholder={t('checklists.item.add')}
          placeholderTextColor={colors.brand}
          maxFontSizeMultiplier={2}
          value={text}
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={setText}
          onSubmitEditing={submitText}
          style={[styles.input, { color: colors.text }]}
        />
        {hasText && <TextButton label={t('checklists.item.submit')} onPress={submitText} />}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The divider overlaps that of the last row when the list is scrolled to its end.
  container: { marginTop: -1, paddingHorizontal: SPACING.lg },
  invalid: { paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    flex: 1,
    minHeight: 50,
    paddingHorizontal: SPACING.xs,
    fontFamily: FONTS.medium,
    fontSize: TEXT_VARIANTS.rowTitle.fontSize,
  },
});
