import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card, SectionTitle } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import { settingsSchema } from '@/domain/settings';
import { updateSettings, useSetting } from '@/stores/settings';

const UNIT_SETTING_NAMES = [
  'units',
  'heightUnit',
  'temperatureUnit',
  'distanceUnit',
  'rainUnit',
  'clock',
] as const;

export function UnitsCard() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('more.settings.unitsTitle')} />
      <Card testID="units-card">
        {UNIT_SETTING_NAMES.map((name) => (
          <UnitRow key={name} name={name} />
        ))}
      </Card>
    </>
  );
}

function UnitRow({ name }: { name: (typeof UNIT_SETTING_NAMES)[number] }) {
  const { t } = useTranslation();
  const value = useSetting(name);
  const title = t(`more.settings.quantities.${name}`);
  const options = settingsSchema.shape[name].options.map((unit) => ({
    value: unit,
    label: t(`units.${unit}`),
    accessibilityLabel: t(`more.settings.unitNames.${unit}`),
  }));
  return (
    <View style={styles.row}>
      <AppText variant="rowTitle" style={styles.title}>
        {title}
      </AppText>
      <View style={options.length > 2 ? styles.wideControl : styles.control}>
        <SegmentedControl
          label={title}
          options={options}
          value={value}
          onChange={(unit) => updateSettings({ [name]: unit })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  title: { flexGrow: 1 },
  control: { width: 132 },
  wideControl: { width: 256, maxWidth: '100%' },
});
