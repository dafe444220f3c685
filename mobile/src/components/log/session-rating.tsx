import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Stars } from '@/components/ui/stars';

export function SessionRating({ rating }: { rating: number | null }) {
  const { t } = useTranslation();
  if (rating !== null) return <Stars rating={rating} />;
  return (
    <AppText variant="caption" color="textSecondary">
      {t('log.unrated')}
    </AppText>
  );
}
