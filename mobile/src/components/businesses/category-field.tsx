import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill, PillWrap } from '@/components/ui/pill';
import { FieldLabel } from '@/components/ui/text-field';
import { BUSINESS_CATEGORIES } from '@/domain/business';
import type { BusinessFormValues } from '@/lib/forms/business-form';

import { CategoryIcon } from './category-icon';

export function CategoryField() {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController<BusinessFormValues, 'category'>({ name: 'category' });
  return (
    <View>
      <FieldLabel label={t('businesses.category')} />
      <PillWrap label={t('businesses.category')}>
        {BUSINESS_CATEGORIES.map((category) => (
          <Pill
            key={category}
            label={t(`businesses.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
            renderIcon={(color) => <CategoryIcon category={category} color={color} size={16} />}
          />
        ))}
      </PillWrap>
    </View>
  );
}
