import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ShoreDial } from '@/components/ui/shore-dial';
import type { Session } from '@/domain/sessions/session';
import { summarizeSession } from '@/domain/sessions/session-summary';
import { getExposure } from '@/domain/verdict/spot-conditions';
import { useShore } from '@/hooks/forecast/use-shore';
import { useFormatter } from '@/hooks/use-formatter';

/** The session's mean wind direction against the shore. */
export function SessionDial({ session }: { session: Session }) {
  const { formatDirection, formatShoreAngle } = useFormatter();
  const { dirDeg } = summarizeSession(session);
  const { orientationDeg } = session.spot;
  const shore = useShore(orientationDeg === null ? session.spot : null);
  const exposure = getExposure(orientationDeg, typeof shore === 'object' ? shore : null);
  const shoreText = formatShoreAngle(dirDeg, exposure);
  return (
    <View style={styles.dial}>
      <ShoreDial size={88} orientationDeg={exposure?.orientationDeg ?? null} windDirDeg={dirDeg} />
      <AppText variant="caption" color="textSecondary" isCentered isDense>
        {[formatDirection(dirDeg), shoreText].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
});
