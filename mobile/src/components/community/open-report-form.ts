import { router } from 'expo-router';

/** Without `spotId`, the form selects the nearest spot. */
export function openReportForm(spotId?: string): void {
  router.push({ pathname: '/report', params: spotId ? { spotId } : {} });
}
