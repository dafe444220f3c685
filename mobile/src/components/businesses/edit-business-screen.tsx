import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useRouteRecord } from '@/hooks/use-route-record';
import { useBusinesses } from '@/stores/businesses';

import { BusinessForm } from './business-form';

export function EditBusinessScreen() {
  const business = useRouteRecord(useBusinesses());
  return business ? <BusinessForm key={business.id} business={business} /> : <NotFoundScreen />;
}
