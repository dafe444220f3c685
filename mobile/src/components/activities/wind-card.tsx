import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { WindRangeBar } from '@/components/ui/wind-range-bar';
import type { ActivityFormValues } from '@/lib/forms/activity-form';

import { RangeFields } from './number-field';

export function WindCard() {
  const { t } = useTranslation();
  const [minKt, maxKt] = useWatch<ActivityFormValues, ['windMinKt', 'windMaxKt']>({
    name: ['windMinKt', 'windMaxKt'],
  });
  return (
    <Card title={t('activities.form.wind')}>
      <RangeFields minName="windMinKt" maxName="windMaxKt" />
      <WindRangeBar minKt={minKt} maxKt={maxKt} />
    </Card>
  );
}
