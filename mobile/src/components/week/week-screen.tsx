import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AlertsSection } from '@/components/alerts/alerts-section';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { BackButton, Screen, ScreenScroll } from '@/components/ui/screen';
import { updateSettings, useSetting } from '@/stores/settings';

import { FreeSpanField } from './free-span-field';

export function WeekScreen() {
  const { t } = useTranslation();
  const freeHours = useSetting('freeHours');
  return (
    <Screen title={t('week.title')} headerLeft={<BackButton />}>
      {/* From iOS 26, a swipe anywhere goes back, which conflicts with the bars. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ScreenScroll>
        <Card title={t('week.freeHours')} info={t('week.info')}>
          {(['weekdays', 'weekends'] as const).map((days) => (
            <FreeSpanField
              key={days}
              title={t(`week.${days}`)}
              span={freeHours[days]}
              onChange={(span) => updateSettings({ freeHours: { ...freeHours, [days]: span } })}
            />
          ))}
          <AppText variant="caption" color="textSecondary">
            {t('week.hint')}
          </AppText>
        </Card>
        <AlertsSection />
      </ScreenScroll>
    </Screen>
  );
}
