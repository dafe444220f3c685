import { StyleSheet, View } from 'react-native';

import type { ChartScale } from '@/components/charts/chart-scale';
import type { ForecastView } from '@/components/forecast/forecast-view';
import { useCursorHour } from '@/components/forecast/use-cursor-hour';
import { HOUR_MS } from '@/domain/time';
import { useColors } from '@/hooks/use-colors';
import { useNow } from '@/hooks/use-now';

const LINE_WIDTH = 1.5;
/** The labels that the cursor crosses stay legible. */
const LINE_ALPHA = '80';
const NOW_ALPHA = '50';
const KNOB_SIZE = 12;

/** The cursor, and a mark for now if the cursor is elsewhere. As views, they redraw no SVG. */
export function CursorLine({ view, scale }: { view: ForecastView; scale: ChartScale }) {
  const colors = useColors();
  const now = useNow();
  const { hour, isNow } = useCursorHour(view);
  const getLineStyle = (time: number, backgroundColor: string) => [
    styles.line,
    {
      top: scale.top,
      height: scale.bottom - scale.top,
      backgroundColor,
      transform: [{ translateX: scale.getX(time) }],
    },
  ];
  return (
    <>
      {view.dayIndex === 0 && !isNow && (
        <View style={getLineStyle(now, `${colors.brand}${NOW_ALPHA}`)} />
      )}
      <View
        style={getLineStyle(isNow ? now : hour.time + HOUR_MS / 2, `${colors.text}${LINE_ALPHA}`)}
      >
        <View style={[styles.knob, { backgroundColor: colors.card, borderColor: colors.text }]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -LINE_WIDTH / 2,
    width: LINE_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  knob: { top: -2, width: KNOB_SIZE, height: KNOB_SIZE, borderWidth: 2, borderRadius: KNOB_SIZE },
});
