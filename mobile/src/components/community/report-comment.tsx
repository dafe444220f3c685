import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { normalizeComment } from '@/domain/reports/comment';
import type { Report } from '@/domain/reports/report';

/** Fits 200 letters in large text, and bounds a comment of very wide glyphs. */
const MAX_LINE_COUNT = 15;

/** The comment as one paragraph of plain text, or the mark of a disputed report. */
export function ReportComment({ report }: { report: Report }) {
  const { t } = useTranslation();
  if (report.isDisputed) return <Banner icon="flag" message={t('community.disputed')} />;
  const comment = normalizeComment(report.comment);
  return comment === '' ? null : <AppText numberOfLines={MAX_LINE_COUNT}>{comment}</AppText>;
}
