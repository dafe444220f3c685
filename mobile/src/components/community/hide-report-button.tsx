import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import type { Report } from '@/domain/reports/report';
import { requestConfirmation } from '@/stores/confirmation';
import { hideReport } from '@/stores/reporter';

export function HideReportButton({ report }: { report: Report }) {
  const { t } = useTranslation();

  async function confirmHiding(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('community.hide.title'),
      message: t('community.hide.message'),
      confirmLabel: t('community.hide.confirm'),
      isDestructive: false,
    });
    if (isConfirmed) hideReport(report);
  }

  return (
    <IconButton
      icon="eye-off-outline"
      size={18}
      label={t('community.hide.label')}
      onPress={confirmHiding}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: -SPACING.md, marginLeft: -SPACING.sm },
});
