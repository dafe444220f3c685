import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/button';
import { Card, SectionTitle } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { SpotFormValues } from '@/lib/forms/spot-form';

import { OrientationDial } from './orientation-dial';

export function OrientationField() {
  const { t } = useTranslation();
  const { formatDirection, formatDirectionName } = useFormatter();
  const { field } = useController<SpotFormValues, 'orientationDeg'>({ name: 'orientationDeg' });
  const orientationDeg = field.value;
  const spokenValue =
    orientationDeg === null
      ? t('spotForm.orientation.unset')
      : t('spotForm.orientation.spokenValue', {
          direction: formatDirectionName(orientationDeg),
          degrees: orientationDeg,
        });

  return (
    <Card style={styles.card}>
      <OrientationDial
        label={t('spotForm.orientation.title')}
        valueText={spokenValue}
        orientationDeg={orientationDeg}
        onChange={field.onChange}
      />
      <View style={styles.text}>
        <SectionTitle title={t('spotForm.orientation.title')} />
        <AppText variant="title">
          {orientationDeg === null
            ? t('spotForm.orientation.unset')
            : t('spotForm.orientation.value', { direction: formatDirection(orientationDeg) })}
        </AppText>
        {orientationDeg === null ? (
          <AppText variant="caption" color="textSecondary">
            {t('spotForm.orientation.hint')}
          </AppText>
        ) : (
          <View style={styles.valueRow}>
            <AppText variant="label" color="textSecondary">
              {orientationDeg}°
            </AppText>
            <TextButton
              label={t('spotForm.orientation.clear')}
              onPress={() => field.onChange(null)}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
