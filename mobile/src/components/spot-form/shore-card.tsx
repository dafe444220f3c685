import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/list';
import { SPACING } from '@/constants/theme';
import { getSector } from '@/domain/compass';
import { getStraightExposure } from '@/domain/shore/shore';
import { getShoreUncertainty } from '@/domain/shore/uncertainty';
import type { Position } from '@/domain/spot';
import { getShoreConditions } from '@/domain/verdict/spot-conditions';
import { useShore } from '@/hooks/forecast/use-shore';
import { useFormatter } from '@/hooks/use-formatter';
import { describeOffshoreWind, describeShore } from '@/lib/shore-text';

import { OrientationEditor } from './orientation-editor';
import { ShoreCardPicture } from './shore-card-picture';
import { SidePills } from './side-picker';
import { usePositionSettings } from './use-position-settings';

/** The shoreline's estimate at the pin, and the orientation with which the rider overrides it. */
export function ShoreCard({ onMovePin }: { onMovePin: (position: Position) => void }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { section } = useLocalSearchParams<{ section?: string }>();
  const { pin, settings, changeSettings } = usePositionSettings();
  const { orientationDeg, isFlatWater, isOffshoreSafe } = settings;
  const [isAdjusting, setIsAdjusting] = useState(section === 'shore' && orientationDeg === null);
  const result = useShore(pin) ?? 'noPin';
  const shore = typeof result === 'string' ? null : result;
  const setOrientation = (value: number | null) => changeSettings({ orientationDeg: value });
  const shoreUncertainty = shore && getShoreUncertainty(shore, isFlatWater);
  const uncertainty = orientationDeg === null ? shoreUncertainty : null;
  const { exposure } = getShoreConditions(settings, uncertainty ? null : shore);
  // A lake's outline is too rough to move a pin to.
  const distantLaunch = uncertainty === 'distant' && !shore?.isLake ? shore?.launch : null;

  function describeResult() {
    if (orientationDeg !== null) {
      return {
        title: t('spotForm.orientation.value', {
          direction: t(`compass.title.${getSector(orientationDeg)}`),
        }),
        message: describeOffshoreWind(t, getStraightExposure(orientationDeg)),
      };
    }
    if (shore && uncertainty) {
      return {
        title: t(`spotForm.shore.${uncertainty}.title`),
        message: t(`spotForm.shore.${uncertainty}.message`, {
          distance: formatDistance(shore.setbackM),
        }),
      };
    }
    if (typeof result !== 'string') return describeShore(t, result);
    return {
      title: t(`spotForm.shore.${result}.title`),
      message: t(`spotForm.shore.${result}.message`),
    };
  }
  const { title, message } = describeResult();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ShoreCardPicture
          position={shore && (shoreUncertainty ? pin : shore.launch)}
          exposure={exposure}
          isLoading={result === 'loading'}
        />
        <View style={styles.text}>
          <AppText variant="subtitle" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {isOffshoreSafe ? t('spotForm.shore.markedSafe') : message}
          </AppText>
          {shore?.isLake && !uncertainty && orientationDeg === null && (
            <AppText variant="captionStrong" color="onBanner">
              {t(
                shore.orientationDeg === null
                  ? 'spotForm.shore.checkLakePicture'
                  : 'spotForm.shore.checkLake',
              )}
            </AppText>
          )}
          <View style={styles.actions}>
            {shore?.kind === 'twoSided' && (
              <SidePills shore={shore} orientationDeg={orientationDeg} onChange={setOrientation} />
            )}
            {distantLaunch && (
              <TextButton
                label={t('spotForm.shore.movePin')}
                style={styles.wrappingAction}
                onPress={() => onMovePin(distantLaunch)}
              />
            )}
            {pin && (
              <TextButton
                label={t(isAdjusting ? 'spotForm.shore.hideDial' : 'spotForm.shore.adjust')}
                aria-expanded={isAdjusting}
                onPress={() => setIsAdjusting(!isAdjusting)}
              />
            )}
          </View>
        </View>
      </View>
      {isAdjusting && (
        <>
          <Divider />
          <OrientationEditor
            orientationDeg={exposure?.orientationDeg ?? null}
            isCustom={orientationDeg !== null}
            onChange={setOrientation}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, justifyContent: 'center', gap: SPACING.xxs, paddingTop: SPACING.xs },
  // The targets are taller than their labels, so they may overlap the surrounding space.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginBottom: -SPACING.xs,
  },
  wrappingAction: { maxWidth: '100%' },
});
