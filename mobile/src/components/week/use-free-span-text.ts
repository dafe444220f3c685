import { useTranslation } from 'react-i18next';

import type { FreeSpan } from '@/domain/planner/free-hours';
import { useFormatter } from '@/hooks/use-formatter';

export function useFreeSpanText(): (span: FreeSpan) => string {
  const { t } = useTranslation();
  const { formatHourOfDay } = useFormatter();

  function formatSpan({ startHour, endHour }: FreeSpan): string {
    const times = { start: formatHourOfDay(startHour), end: formatHourOfDay(endHour) };
    if (startHour === endHour) return t('week.span.never');
    if (startHour === 0) return t(endHour === 24 ? 'week.span.allDay' : 'week.span.until', times);
    return t(endHour === 24 ? 'week.span.from' : 'week.span.between', times);
  }

  return formatSpan;
}
