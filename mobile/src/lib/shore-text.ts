import type { TFunction } from 'i18next';

import { getSector } from '@/domain/compass';
import type { Arc, Exposure, Shore } from '@/domain/shore/shore';

/** Returns the nearest of the 16 compass points. "NNW" joins its neighbours "N" and "NW". */
function formatCompassPoint(t: TFunction, bearingDeg: number): string {
  const pointDeg = Math.round(bearingDeg / 22.5) * 22.5;
  if (pointDeg % 45 === 0) return t(`compass.short.${getSector(pointDeg)}`);
  const cardinalDeg = Math.round(pointDeg / 90) * 90;
  return [cardinalDeg, 2 * pointDeg - cardinalDeg]
    .map((neighbourDeg) => t(`compass.short.${getSector(neighbourDeg)}`))
    .join('');
}

function isReflexArc([startDeg, endDeg]: Arc): boolean {
  return (endDeg - startDeg + 360) % 360 > 180;
}

function formatArcs(t: TFunction, arcs: Arc[]): string {
  return arcs
    .map((arc) => {
      const [start, end] = arc.map((bearingDeg) => formatCompassPoint(t, bearingDeg));
      return start === end ? start : t('spotForm.shore.range', { start, end });
    })
    .join(t('spotForm.shore.rangeSeparator'));
}

/** Returns the sentence that names the offshore winds of `exposure`. */
export function describeOffshoreWind(t: TFunction, { offshoreArcs }: Exposure): string {
  if (offshoreArcs.length === 0) return t('spotForm.shore.noOffshore');
  if (!offshoreArcs.some(isReflexArc)) {
    return t('spotForm.shore.offshore', { ranges: formatArcs(t, offshoreArcs) });
  }
  // The ends of an arc over 180° read as the shorter arc, so the complement is named.
  const arcs = [...offshoreArcs].sort(([a], [b]) => a - b);
  const gaps = arcs
    .map(([, endDeg], index): Arc => [endDeg, arcs[(index + 1) % arcs.length]![0]])
    .filter(
      ([startDeg, endDeg]) => formatCompassPoint(t, startDeg) !== formatCompassPoint(t, endDeg),
    );
  return gaps.length === 0
    ? t('spotForm.shore.allOffshore')
    : t('spotForm.shore.offshoreExcept', { ranges: formatArcs(t, gaps) });
}

/** Returns the title and the explanation of the shoreline's estimate. */
export function describeShore(t: TFunction, shore: Shore): { title: string; message: string } {
  if (shore.kind !== 'open') {
    return {
      title: t(`spotForm.shore.${shore.kind}.title`),
      message: t(`spotForm.shore.${shore.kind}.message`),
    };
  }
  const title =
    shore.orientationDeg === null
      ? t('spotForm.shore.unclear')
      : t(shore.isLake ? 'spotForm.shore.lake' : 'spotForm.shore.sea', {
          direction: t(`compass.title.${getSector(shore.orientationDeg)}`),
        });
  return { title, message: describeOffshoreWind(t, shore) };
}
