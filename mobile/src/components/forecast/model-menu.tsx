import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { DividedList, ListRow } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { FORECAST_MODELS, type ForecastModel } from '@/domain/forecast/forecast';
import { useColors } from '@/hooks/use-colors';
import { updateForecastSelection } from '@/stores/forecast-selection';

export function ModelMenu({ model }: { model: ForecastModel }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`models.${model}`);
  return (
    <>
      <Touchable label={`${t('forecast.model')}, ${name}`} onPress={() => setIsOpen(true)}>
        <View style={[styles.button, { borderColor: colors.fieldBorder }]}>
          <AppText variant="caption" color="textSecondary" isDense>
            {name}
          </AppText>
          <Icon name="chevron-down" size={14} />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={t('forecast.model')} onClose={() => setIsOpen(false)}>
          <DividedList>
            {FORECAST_MODELS.map((option) => (
              <ListRow
                key={option}
                title={t(`models.${option}`)}
                subtitle={t(`forecast.modelDetails.${option}`)}
                isSelected={option === model}
                onPress={() => {
                  updateForecastSelection({ model: option });
                  setIsOpen(false);
                }}
              />
            ))}
          </DividedList>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
