import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';

import { OrientationDial } from './orientation-dial';

interface OrientationEditorProps {
  /** The rider's orientation, or else the estimate. */
  orientationDeg: number | null;
  isCustom: boolean;
  /** Receives null to return to the estimate. */
  onChange: (orientationDeg: number | null) => void;
}

export function OrientationEditor({ orientationDeg, isCustom, onChange }: OrientationEditorProps) {
  const { t } = useTranslation();
  const { formatDirectionName } = useFormatter();
  const degrees = orientationDeg === null ? null : Math.round(orientationDeg) % 360;
  const valueText =
    degrees === null
      ? t('spotForm.orientation.unset')
      : t('spotForm.orientation.spokenValue', { direction: formatDirectionName(degrees), degrees });
  return (
    <View style={styles.row}>
      <OrientationDial
        label={t('spotForm.orientation.title')}
        valueText={valueText}
        orientationDeg={degrees}
        onChange={onChange}
      />
      <View style={styles.text}>
        <AppText variant="strong">{valueText}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(degrees === null ? 'spotForm.orientation.unsetHint' : 'spotForm.orientation.hint')}
        </AppText>
        {isCustom && (
          <TextButton label={t('spotForm.shore.useEstimate')} onPress={() => onChange(null)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1, gap: SPACING.xxs },
});
