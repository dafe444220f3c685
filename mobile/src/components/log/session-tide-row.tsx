import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTideSourceText } from '@/components/tides/use-tide-source-text';
import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/list';
import { SPACING } from '@/constants/theme';
import type { Session } from '@/domain/sessions/session';
import type { SessionTide } from '@/domain/sessions/session-tide';

import { useExtremumFormatter, useSessionTide } from './use-session-tide';

/** Ends a conditions card. Draws nothing where there is no tide. */
export function SessionTideRow({ session }: { session: Session }) {
  const { t } = useTranslation();
  const tide = useSessionTide(session);
  if (!tide) return null;
  return (
    <View style={styles.row}>
      <Divider />
      {tide === 'failed' ? (
        <AppText color="textSecondary">{t('tides.card.failed')}</AppText>
      ) : (
        <TideText session={session} tide={tide} />
      )}
    </View>
  );
}

function TideText({ session, tide }: { session: Session; tide: SessionTide }) {
  const { t } = useTranslation();
  const extremumText = useExtremumFormatter()(tide, session);
  const sourceText = useTideSourceText(tide.gauge, tide.shiftMinutes);
  return (
    <View testID="session-tide" style={styles.text}>
      <View style={styles.heading}>
        <AppText variant="strong">
          {t('log.tide.summary', { trend: t(`log.tide.${tide.trend}`) })}
        </AppText>
        {extremumText && <AppText variant="label">{extremumText}</AppText>}
      </View>
      <AppText variant="caption" color="textSecondary">
        {`${sourceText}. ${t('tides.card.warning')}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, marginTop: SPACING.xs },
  text: { gap: SPACING.xxs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
