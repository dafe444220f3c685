import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { SHADOWS } from '@/constants/theme';

/** A tilted card in a tutorial picture. */
export function PictureCard({ tiltDeg, children }: { tiltDeg: number; children: ReactNode }) {
  return (
    <Card style={[styles.card, { transform: [{ rotate: `${tiltDeg}deg` }] }]}>{children}</Card>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: SHADOWS.floating },
});
