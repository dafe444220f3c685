import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ShoreDial } from '@/components/ui/shore-dial';
import type { Session } from '@/domain/sessions/session';

import { useWindDirection } from './use-wind-direction';

/** The session's mean wind direction against the shore. */
export function SessionDial({ session }: { session: Session }) {
  const { dirDeg, orientationDeg, text } = useWindDirection(session);
  return (
    <View style={styles.dial}>
      <ShoreDial size={88} orientationDeg={orientationDeg} windDirDeg={dirDeg} />
      <AppText variant="caption" color="textSecondary" isCentered isDense>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
});
