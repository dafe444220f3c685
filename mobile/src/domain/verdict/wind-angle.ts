import { getShoreAngle, type ShoreAngle } from '../compass';
import { isOffshoreWind, type Exposure } from '../shore/shore';

/** Classifies a wind in agreement with the offshore stop, which can reach past the bands. */
export function getWindAngle(windFromDeg: number, exposure: Exposure): ShoreAngle | null {
  const { orientationDeg } = exposure;
  const angle = orientationDeg === null ? null : getShoreAngle(windFromDeg, orientationDeg);
  if (!isOffshoreWind(windFromDeg, exposure)) return angle;
  return angle === null || angle === 'offshore' ? 'offshore' : 'crossOff';
}
