import { useImperativeHandle, useState, type Ref } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { SPACING } from '@/constants/theme';
import { parsePosition, type PositionText } from '@/domain/coordinates';
import type { Position } from '@/domain/spot';
import { useFormatter } from '@/hooks/use-formatter';
import { useKnownPosition, useLocationRequest } from '@/hooks/use-location';
import { formatPositionText } from '@/lib/forms/position-form';
import type { MapType } from '@/services/map-view';

import { CoordinateField } from './coordinate-field';
import { FullScreenMap } from './full-screen-map';
import { PickerMap } from './picker-map';
import { useEnteredPosition } from './use-entered-position';

export interface PositionPickerHandle {
  /** Fills the fields with `position`, and centres the map on it. */
  movePin: (position: Position) => void;
}

interface PositionPickerProps {
  ref?: Ref<PositionPickerHandle>;
  /** The map's centre when there is neither a pin nor a known device position. */
  fallbackCenter: Position | null;
  /** Called by the keyboard's Next key in the longitude field. */
  onSubmitEditing: () => void;
}

/**
 * A map above the `latitude` and `longitude` fields of the enclosing FormProvider, whose schema
 * extends `createPositionSchema` inside `acceptCoordinatePair`. It is drawn edge
 * to edge, as FormScreen's `top`.
 */
export function PositionPicker({ ref, fallbackCenter, onSubmitEditing }: PositionPickerProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getValues, setValue, setFocus } = useFormContext<PositionText>();
  const pin = useEnteredPosition();
  const [enteredCenter, setEnteredCenter] = useState(pin);
  const [mapType, setMapType] = useState<MapType>('standard');
  const [isFullScreen, setIsFullScreen] = useState(false);
  const knownPosition = useKnownPosition();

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

  function movePin(position: Position): void {
    enterText(formatPositionText(formatter, position), true);
  }

  const { status, requestLocation } = useLocationRequest((position, isPrecise) =>
    isPrecise ? movePin(position) : setEnteredCenter(position),
  );
  useImperativeHandle(ref, () => ({ movePin }));

  /** The map that appears opens on the pin, wherever the other one was. */
  function toggleFullScreen(): void {
    Keyboard.dismiss();
    if (pin) setEnteredCenter(pin);
    setIsFullScreen(!isFullScreen);
  }

  const mapProps = {
    center: enteredCenter ?? knownPosition ?? fallbackCenter,
    pin,
    onPickPosition: (position: Position) =>
      setFields(formatPositionText(formatter, position), true),
    mapType,
    onChangeMapType: setMapType,
    isLocating: status === 'pending',
    onLocate: requestLocation,
  };
  const locationNotice = (
    <>
      {(status === 'denied' || status === 'approximate') && (
        <Banner
          isAnnounced
          message={t(`position.${status}`)}
          action={{ label: t('position.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {status === 'unavailable' && <Banner isAnnounced message={t('position.unavailable')} />}
    </>
  );

  return (
    <View>
      <PickerMap {...mapProps} onExpand={toggleFullScreen} style={styles.map} />
      {isFullScreen && (
        <FullScreenMap notice={locationNotice} onClose={toggleFullScreen}>
          <PickerMap {...mapProps} style={styles.fullScreenMap} />
        </FullScreenMap>
      )}
      <View style={styles.fields}>
        {!isFullScreen && locationNotice}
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
  map: { height: 180 },
  fullScreenMap: { flex: 1 },
  fields: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
