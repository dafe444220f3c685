import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DirectionRose } from '@/components/ui/direction-rose';
import { FieldError } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { getAngleBetween, SECTORS_DEG, type SectorDeg } from '@/domain/compass';
import { MAX_SWELL_ANGLE_DEG } from '@/domain/verdict/rule-checks';
import { useShore } from '@/hooks/forecast/use-shore';
import type { SpotFormValues } from '@/lib/forms/spot-form';

import { usePositionSettings } from './use-position-settings';

/** Returns the sectors whose swell reaches a shore that faces `facingsDeg`. */
function getExposedSectors(facingsDeg: number[]): SectorDeg[] {
  return SECTORS_DEG.filter((sector) =>
    facingsDeg.some((facingDeg) => getAngleBetween(sector, facingDeg) <= MAX_SWELL_ANGLE_DEG),
  );
}

/** The sectors that wind and swell may come from at this spot. */
export function SectorsCard() {
  const { t } = useTranslation();
  const { pin, settings } = usePositionSettings();
  const shore = useShore(pin);
  const { field: wind } = useController<SpotFormValues, 'windSectors'>({ name: 'windSectors' });
  const { field: swell } = useController<SpotFormValues, 'swellSectors'>({ name: 'swellSectors' });
  const estimatedFacingsDeg = typeof shore === 'object' ? shore.facingsDeg : [];
  const facingsDeg =
    settings.orientationDeg === null ? estimatedFacingsDeg : [settings.orientationDeg];

  return (
    <Card style={styles.card}>
      <SectorsField
        title={t('spotForm.sectors.wind')}
        value={wind.value ?? [...SECTORS_DEG]}
        onChange={(sectors) => wind.onChange(sectors.length < SECTORS_DEG.length ? sectors : null)}
        reset={
          wind.value && { label: t('spotForm.sectors.anyWind'), onPress: () => wind.onChange(null) }
        }
      />
      <SectorsField
        title={t('spotForm.sectors.swell')}
        value={swell.value ?? getExposedSectors(facingsDeg)}
        onChange={swell.onChange}
        reset={
          swell.value && {
            label: t('spotForm.sectors.followShore'),
            onPress: () => swell.onChange(null),
          }
        }
      />
    </Card>
  );
}

interface SectorsFieldProps {
  title: string;
  value: SectorDeg[];
  /** Never receives an empty list. */
  onChange: (sectors: SectorDeg[]) => void;
  reset: { label: string; onPress: () => void } | null;
}

function SectorsField({ title, value, onChange, reset }: SectorsFieldProps) {
  const { t } = useTranslation();
  const [isRefused, setIsRefused] = useState(false);

  function changeSectors(sectors: SectorDeg[]): void {
    setIsRefused(sectors.length === 0);
    if (sectors.length > 0) onChange(sectors);
  }

  return (
    <View style={styles.field}>
      <AppText variant="overline" color="textSecondary" role="heading" isCentered>
        {title}
      </AppText>
      <DirectionRose
        isCompact
        mode="multiple"
        label={title}
        value={value}
        onChange={changeSectors}
      />
      {isRefused && value.length === 1 && <FieldError message={t('spotForm.sectors.empty')} />}
      {value.length === 0 && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('spotForm.sectors.unexposed')}
        </AppText>
      )}
      {reset && <TextButton {...reset} style={styles.reset} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.lg,
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  field: { flexGrow: 1, flexBasis: 160, alignItems: 'center', gap: SPACING.xs },
  reset: { marginBottom: -SPACING.md },
});
