import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { REPORT_INTERVAL_MS } from '@/domain/reports/report';
import { MINUTE_MS } from '@/domain/time';
import { PostLimitError } from '@/services/reports-api';
import { ServiceError } from '@/services/service-error';

export function PostErrorBanner({ error }: { error: Error }) {
  const { t } = useTranslation();
  const serviceError = error instanceof ServiceError ? error : null;
  if (serviceError?.kind === 'rateLimited') {
    const minutes = Math.ceil((serviceError.retryAfterMs ?? REPORT_INTERVAL_MS) / MINUTE_MS);
    const limit = error instanceof PostLimitError ? error.limit : 'unknown';
    const message = t(`reportForm.rateLimited.${limit}`, { minutes });
    return <Banner isAnnounced icon="time-outline" message={message} />;
  }
  const isRejected = serviceError?.kind === 'rejected';
  return (
    <Banner tone="error" message={t(isRejected ? 'reportForm.rejected' : 'reportForm.failed')} />
  );
}
