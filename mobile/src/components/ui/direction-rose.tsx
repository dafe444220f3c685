import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MIN_TARGET_SIZE } from '@/constants/theme';
import { SECTORS_DEG, type SectorDeg } from '@/domain/compass';
import { useColors } from '@/hooks/use-colors';
import { getPolarPoint } from '@/lib/polar';

import { AppText } from './app-text';
import { Touchable } from './touchable';

/** The radii of the drawing, in the units of its view box. */
const OUTER_RADIUS = 90;
const INNER_RADIUS = 36;
const VIEW_BOX = [-OUTER_RADIUS, -OUTER_RADIUS, 2 * OUTER_RADIUS, 2 * OUTER_RADIUS].join(' ');

/** 63 is the smallest radius at which adjacent 44 pt targets do not overlap. */
const REGULAR_SIZE = { diameter: 180, targetRadius: 63 };
/** Two fit side by side on a 375 pt screen. Only the corners of the targets overlap. */
const COMPACT_SIZE = { diameter: 160, targetRadius: 57 };

const ARC_END = getPolarPoint(22.5, OUTER_RADIUS);
const NORTH_SECTOR_PATH = `M0 0L${-ARC_END.x} ${ARC_END.y}A${OUTER_RADIUS} ${OUTER_RADIUS} 0 0 1 ${ARC_END.x} ${ARC_END.y}Z`;

type DirectionRoseProps = { label: string; isCompact?: boolean } & (
  | { mode: 'single'; value: SectorDeg | null; onChange: (sector: SectorDeg) => void }
  | { mode: 'multiple'; value: SectorDeg[]; onChange: (sectors: SectorDeg[]) => void }
);

/** Picks the sector, or the sectors in clockwise order, that the wind comes from. */
export function DirectionRose(props: DirectionRoseProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { diameter, targetRadius } = props.isCompact ? COMPACT_SIZE : REGULAR_SIZE;
  const isSingleSelect = props.mode === 'single';

  function isSelected(sector: SectorDeg): boolean {
    return props.mode === 'single' ? props.value === sector : props.value.includes(sector);
  }

  function handlePress(pressedSector: SectorDeg): void {
    if (props.mode === 'single') return props.onChange(pressedSector);
    props.onChange(
      SECTORS_DEG.filter((sector) =>
        sector === pressedSector ? !isSelected(sector) : isSelected(sector),
      ),
    );
  }

  return (
    <View
      role={isSingleSelect ? 'radiogroup' : 'group'}
      aria-label={props.label}
      style={[styles.rose, { width: diameter, height: diameter }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={diameter} height={diameter} viewBox={VIEW_BOX}>
          {SECTORS_DEG.map((sector) => (
            <Path
              key={sector}
              d={NORTH_SECTOR_PATH}
              transform={`rotate(${sector})`}
              fill={isSelected(sector) ? colors.brand : colors.muted}
              stroke={colors.card}
              strokeWidth={3}
            />
          ))}
          <Circle r={INNER_RADIUS} fill={colors.card} />
        </Svg>
      </View>
      <AppText aria-hidden variant="caption" color="textSecondary" isDense>
        {t('controls.rose.centre')}
      </AppText>
      {SECTORS_DEG.map((sector) => {
        const { x, y } = getPolarPoint(sector, targetRadius);
        const offset = (diameter - MIN_TARGET_SIZE) / 2;
        return (
          <Touchable
            key={sector}
            role={isSingleSelect ? 'radio' : 'checkbox'}
            label={t('controls.rose.sector', { direction: t(`compass.long.${sector}`) })}
            aria-checked={isSelected(sector)}
            onPress={() => handlePress(sector)}
            style={[styles.sector, { left: offset + x, top: offset + y }]}
          >
            <AppText
              variant="strong"
              color={isSelected(sector) ? 'onBrand' : 'textSecondary'}
              isDense
            >
              {t(`compass.short.${sector}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rose: { alignItems: 'center', justifyContent: 'center' },
  sector: { position: 'absolute', alignItems: 'center' },
});
