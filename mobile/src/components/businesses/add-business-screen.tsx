import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitScreen } from '@/components/ui/limit-screen';
import { MAX_BUSINESS_COUNT } from '@/domain/business';
import { useBusinesses } from '@/stores/businesses';

import { BusinessForm } from './business-form';

export function AddBusinessScreen() {
  const { t } = useTranslation();
  // A snapshot, so that the saved business does not trigger the limit during the transition.
  const [businessCount] = useState(useBusinesses().length);
  if (businessCount < MAX_BUSINESS_COUNT) return <BusinessForm />;
  return (
    <LimitScreen
      header={t('businesses.form.addTitle')}
      icon="storefront"
      title={t('businesses.limit.title')}
      message={t('businesses.limit.message', { limit: MAX_BUSINESS_COUNT })}
    />
  );
}
