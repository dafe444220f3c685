import { useTranslation } from 'react-i18next';

import { RecordLimitGuard } from '@/components/ui/record-limit-guard';
import { MAX_BUSINESS_COUNT } from '@/domain/business';
import { useBusinesses } from '@/stores/businesses';

import { BusinessForm } from './business-form';

export function AddBusinessScreen() {
  const { t } = useTranslation();
  const businessCount = useBusinesses().length;
  return (
    <RecordLimitGuard
      scope="businesses"
      header={t('businesses.form.addTitle')}
      icon="storefront"
      recordCount={businessCount}
      limit={MAX_BUSINESS_COUNT}
    >
      <BusinessForm />
    </RecordLimitGuard>
  );
}
