import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { MIN_TARGET_SIZE, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { MapType, MapViewProps } from '@/services/map-view';
import { useServices } from '@/services/services';

import { MyLocationButton } from './my-location-button';

interface PickerMapProps extends Pick<MapViewProps, 'center' | 'pin' | 'onPickPosition'> {
  mapType: MapType;
  onChangeMapType: (mapType: MapType) => void;
  isLocating: boolean;
  onLocate: () => void;
  /** Shows the full-screen button. */
  onExpand?: () => void;
  style: StyleProp<ViewStyle>;
}

/** The map of PositionPicker with its controls, in the form or on the full screen. */
export function PickerMap({
  onChangeMapType,
  isLocating,
  onLocate,
  onExpand,
  style,
  ...mapProps
}: PickerMapProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { MapView } = useServices();
  const isSatellite = mapProps.mapType === 'satellite';
  return (
    <View style={[styles.map, { backgroundColor: colors.sea }, style]}>
      <MapView {...mapProps} accessibilityLabel={t('position.map')} />
      {!mapProps.pin && (
        <View aria-hidden style={[styles.hint, { backgroundColor: colors.card }]}>
          <AppText variant="caption" color="textSecondary" isCentered isDense>
            {t('position.mapHint')}
          </AppText>
        </View>
      )}
      <View style={styles.controls}>
        {onExpand && <MapButton icon="expand" label={t('position.expand')} onPress={onExpand} />}
        <MapButton
          icon={isSatellite ? 'layers' : 'layers-outline'}
          role="switch"
          label={t('position.satellite')}
          aria-checked={isSatellite}
          onPress={() => onChangeMapType(isSatellite ? 'standard' : 'satellite')}
        />
      </View>
      <MyLocationButton isBusy={isLocating} onPress={onLocate} />
    </View>
  );
}

function MapButton({ icon, ...touchableProps }: TouchableProps & { icon: IconName }) {
  const colors = useColors();
  return (
    <Touchable {...touchableProps}>
      <View style={[styles.button, { backgroundColor: colors.card }]}>
        <Icon name={icon} size={18} color={touchableProps['aria-checked'] ? 'brand' : 'text'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  hint: {
    alignSelf: 'center',
    marginTop: SPACING.md,
    marginHorizontal: MIN_TARGET_SIZE + SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  button: {
    alignSelf: 'center',
    padding: 9,
    borderRadius: RADIUS.lg,
    boxShadow: SHADOWS.floating,
  },
});
