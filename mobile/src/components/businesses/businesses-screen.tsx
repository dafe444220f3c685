import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { FloatingButton } from '@/components/ui/floating-button';
import { Pill, PillStrip } from '@/components/ui/pill';
import { BackButton, Screen } from '@/components/ui/screen';
import { BUSINESS_CATEGORIES, type BusinessCategory } from '@/domain/business';
import { groupBusinesses } from '@/domain/business-groups';
import { useColors } from '@/hooks/use-colors';
import { useKnownPosition } from '@/hooks/use-location';
import { useBusinesses } from '@/stores/businesses';
import { useSpots } from '@/stores/spots';

import { BusinessDirectory } from './business-directory';

export function BusinessesScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const [category, setCategory] = useState<BusinessCategory | null>(null);
  const businesses = useBusinesses();
  const [previousBusinesses, setPreviousBusinesses] = useState(businesses);

  // An active filter follows a business that is saved in another category.
  if (businesses !== previousBusinesses) {
    setPreviousBusinesses(businesses);
    const savedBusiness = businesses.find(
      (business) =>
        previousBusinesses.find(({ id }) => id === business.id)?.category !== business.category,
    );
    if (category && savedBusiness) setCategory(savedBusiness.category);
  }

  const groups = groupBusinesses(businesses, useKnownPosition(), useSpots());
  const visibleGroups = groups.filter((group) => category === null || group.category === category);
  const emptyKey = groups.length === 0 ? 'businesses.empty' : 'businesses.emptyCategory';
  const addAction = {
    label: t('businesses.add'),
    onPress: () => router.push({ pathname: '/business/new', params: category ? { category } : {} }),
  };

  return (
    <Screen title={t('businesses.header')} headerLeft={<BackButton />}>
      {(groups.length > 0 || category !== null) && (
        <PillStrip label={t('businesses.category')} style={{ backgroundColor: colors.card }}>
          {[null, ...BUSINESS_CATEGORIES].map((option) => (
            <Pill
              key={option ?? 'all'}
              label={t(option ? `businesses.categories.${option}` : 'businesses.all')}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </PillStrip>
      )}
      {visibleGroups.length > 0 ? (
        <>
          <BusinessDirectory groups={visibleGroups} category={category} />
          <FloatingButton {...addAction} />
        </>
      ) : (
        <EmptyState
          icon="storefront"
          title={t(`${emptyKey}.title`, {
            category: category ? t(`businesses.categories.${category}`) : '',
          })}
          message={t(`${emptyKey}.message`)}
          action={addAction}
        />
      )}
    </Screen>
  );
}
