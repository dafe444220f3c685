import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ShoreDial } from '@/components/ui/shore-dial';
import type { Session } from '@/domain/sessions/session';
import { summarizeSession } from '@/domain/sessions/session-summary';
import { useFormatter } from '@/hooks/use-formatter';

/** The session's mean wind direction against the shore. */
export function SessionDial({ session }: { session: Session }) {
  const { formatDirection, formatShoreAngle } = useFormatter();
  const { dirDeg } = summarizeSession(session);
  const { orientationDeg } = session.spot;
  const shoreText = formatShoreAngle(dirDeg, orientationDeg);
  return (
    <View style={styles.dial}>
      <ShoreDial size={88} orientationDeg={orientationDeg} windDirDeg={dirDeg} />
      <AppText variant="caption" color="textSecondary" isCentered isDense>
        {[formatDirection(dirDeg), shoreText].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
});
