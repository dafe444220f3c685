import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import type { Report } from '@/domain/reports/report';
import { useSendFlag } from '@/hooks/reports/use-send-flag';
import { requestConfirmation } from '@/stores/confirmation';
import { hideReport, useReporter } from '@/stores/reporter';

/** Renders nothing for the rider's own report. */
export function FlagReportButton({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { ownReports } = useReporter();
  const sendFlag = useSendFlag();
  if (ownReports.some(({ id }) => id === report.id)) return null;

  async function confirmFlag(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('community.flag.title'),
      message: t('community.flag.message'),
      confirmLabel: t('community.flag.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    hideReport(report);
    await sendFlag(report.id);
  }

  return (
    <IconButton
      icon="flag-outline"
      size={18}
      label={t('community.flag.label')}
      onPress={confirmFlag}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: -SPACING.md, marginLeft: -SPACING.sm },
});
