import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import type { SpotWindow } from '@/domain/planner/planner';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useWindowSharing } from '@/hooks/use-window-sharing';

interface WindowActionsProps {
  spotWindow: SpotWindow;
  /** When the window's forecast was downloaded. */
  fetchedAt: number;
  onPack: () => void;
}

export function WindowActions({ spotWindow, fetchedAt, onPack }: WindowActionsProps) {
  const { t } = useTranslation();
  const { shareWindow, errorMessage } = useWindowSharing(spotWindow, fetchedAt);
  // Without icons, the three buttons fit on one row of a narrow phone.
  const isNarrow = useIsNarrow();
  const actions = [
    { icon: 'share-outline', label: t('share.action'), onPress: () => shareWindow('text') },
    {
      icon: 'calendar-outline',
      label: t('share.calendar'),
      onPress: () => shareWindow('calendar'),
    },
    { icon: 'checkbox-outline', label: t('windows.sheet.pack'), onPress: onPack },
  ] as const;
  return (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        {actions.map(({ icon, ...action }) => (
          <Button
            key={icon}
            icon={isNarrow ? undefined : icon}
            variant="secondary"
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
