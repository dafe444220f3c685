import type { TFunction } from 'i18next';

import { getSector } from '@/domain/compass';
import type { Exposure, Shore } from '@/domain/shore/shore';

/** Returns the nearest of the 16 compass points. "NNW" joins its neighbours "N" and "NW". */
function formatCompassPoint(t: TFunction, bearingDeg: number): string {
  const pointDeg = Math.round(bearingDeg / 22.5) * 22.5;
  if (pointDeg % 45 === 0) return t(`compass.short.${getSector(pointDeg)}`);
  const cardinalDeg = Math.round(pointDeg / 90) * 90;
  return [cardinalDeg, 2 * pointDeg - cardinalDeg]
    .map((neighbourDeg) => t(`compass.short.${getSector(neighbourDeg)}`))
    .join('');
}

/** Returns the sentence that names the offshore winds of `exposure`. */
export function describeOffshoreWind(t: TFunction, { offshoreArcs }: Exposure): string {
  if (offshoreArcs.length === 0) return t('spotForm.shore.noOffshore');
  const ranges = offshoreArcs.map(([startDeg, endDeg]) => {
    const start = formatCompassPoint(t, startDeg);
    const end = formatCompassPoint(t, endDeg);
    const isSinglePoint = start === end && (endDeg - startDeg + 360) % 360 < 180;
    if (isSinglePoint) return start;
    return start === end
      ? t('spotForm.shore.allDirections')
      : t('spotForm.shore.range', { start, end });
  });
  return t('spotForm.shore.offshore', { ranges: ranges.join(t('spotForm.shore.rangeSeparator')) });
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
