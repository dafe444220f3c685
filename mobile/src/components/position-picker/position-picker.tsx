import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { RADIUS, SPACING } from '@/constants/theme';
import { parsePosition, type PositionText } from '@/domain/coordinates';
import type { Position } from '@/domain/spot';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { useKnownPosition, useLocationRequest } from '@/hooks/use-location';
import { formatPositionText } from '@/lib/forms/position-form';
import { useServices } from '@/services/services';

import { CoordinateField } from './coordinate-field';
import { MyLocationButton } from './my-location-button';
import { useEnteredPosition } from './use-entered-position';

interface PositionPickerProps {
  /** The map's centre when there is neither a pin nor a known device position. */
  fallbackCenter: Position | null;
  /** Called by the keyboard's Next key in the longitude field. */
  onSubmitEditing: () => void;
}

/**
 * A map above the `latitude` and `longitude` fields of the enclosing FormProvider, whose schema
 * extends `createPositionSchema`. It is drawn edge to edge, as FormScreen's `top`.
 */
export function PositionPicker({ fallbackCenter, onSubmitEditing }: PositionPickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const { MapView } = useServices();
  const { getValues, setValue, setFocus } = useFormContext<PositionText>();
  const pin = useEnteredPosition();
  const [enteredCenter, setEnteredCenter] = useState(pin);
  const knownPosition = useKnownPosition();
  const { status, requestLocation } = useLocationRequest((position, isPrecise) =>
    isPrecise
      ? enterText(formatPositionText(formatter, position), true)
      : setEnteredCenter(position),
  );

  function setFields({ latitude, longitude }: Partial<PositionText>, shouldValidate: boolean) {
    const options = { shouldDirty: true, shouldValidate };
    if (latitude !== undefined) setValue('latitude', latitude, options);
    if (longitude !== undefined) setValue('longitude', longitude, options);
  }

  /** Also moves the map, which a tap on the map must not do. */
  function enterText(text: Partial<PositionText>, shouldValidate: boolean): void {
    setFields(text, shouldValidate);
    const position = parsePosition(getValues());
    if (position) setEnteredCenter(position);
  }

  return (
    <View>
      <View style={[styles.map, { backgroundColor: colors.sea }]}>
        <MapView
          center={enteredCenter ?? knownPosition ?? fallbackCenter}
          pin={pin}
          onPickPosition={(position) => setFields(formatPositionText(formatter, position), true)}
          accessibilityLabel={t('position.map')}
        />
        {!pin && (
          <View aria-hidden style={[styles.hint, { backgroundColor: colors.card }]}>
            <AppText variant="caption" color="textSecondary" isCentered isDense>
              {t('position.mapHint')}
            </AppText>
          </View>
        )}
        <MyLocationButton isBusy={status === 'pending'} onPress={requestLocation} />
      </View>
      <View style={styles.fields}>
        {(status === 'denied' || status === 'approximate') && (
          <Banner
            isAnnounced
            message={t(`position.${status}`)}
            action={{ label: t('position.openSettings'), onPress: () => Linking.openSettings() }}
          />
        )}
        {status === 'unavailable' && <Banner isAnnounced message={t('position.unavailable')} />}
        <View style={styles.row}>
          <CoordinateField
            axis="latitude"
            onEnter={enterText}
            onSubmitEditing={() => setFocus('longitude')}
          />
          <CoordinateField axis="longitude" onEnter={enterText} onSubmitEditing={onSubmitEditing} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 210, overflow: 'hidden' },
  hint: {
    alignSelf: 'center',
    margin: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  fields: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
