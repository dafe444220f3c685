import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { VerdictBadge } from '@/components/ui/verdict';
import { SPACING } from '@/constants/theme';
import type { CheckName, CheckStatus } from '@/domain/verdict/check-names';
import type { VerdictLevel } from '@/domain/verdict/verdict';
import { capitalize } from '@/lib/capitalize';
import type { CheckText } from '@/lib/verdict/check-texts';

const CHEVRON_SIZE = 16;
const STATUS_LEVELS: Record<CheckStatus, VerdictLevel> = {
  pass: 'go',
  unused: 'go',
  marginal: 'marginal',
  fail: 'no',
  missing: 'noData',
};

interface CheckRowProps {
  check: CheckName;
  status: CheckStatus;
  text: CheckText;
  onOpenSetting: (setting: NonNullable<CheckText['setting']>) => void;
}

export function CheckRow({ check, status, text, onOpenSetting }: CheckRowProps) {
  const { t } = useTranslation();
  const { value, note, setting } = text;
  const name = t(`verdict.checks.${check}`);
  const label = `${name}, ${value}, ${t(`verdict.statuses.${status}`)}. ${note}`;
  const content = (
    <>
      <VerdictBadge level={STATUS_LEVELS[status]} />
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant={text.isDirection ? 'direction' : 'value'} style={styles.value}>
            {capitalize(value)}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      </View>
      <View style={styles.chevron}>
        {setting && <Icon name="chevron-forward" size={CHEVRON_SIZE} color="fieldBorder" />}
      </View>
    </>
  );
  if (!setting) {
    return (
      <View accessible role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      accessibilityHint={t('verdict.settingHint')}
      onPress={() => onOpenSetting(setting)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 6 },
  text: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  value: { flexGrow: 1, flexShrink: 1, paddingRight: SPACING.xxs, textAlign: 'right' },
  chevron: { width: CHEVRON_SIZE },
});
