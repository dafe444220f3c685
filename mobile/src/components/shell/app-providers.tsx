import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ConfirmationDialog } from '@/components/ui/confirmation-dialog';
import { AlertsSync } from '@/hooks/alerts/alerts-sync';
import { ReportsSync } from '@/hooks/reports/reports-sync';
import { RuntimeProvider } from '@/hooks/runtime-provider';
import { useStartup } from '@/hooks/use-startup';

import { AppearanceProvider } from './appearance-provider';
import { LocaleProvider } from './locale-provider';

/** Keeps the splash screen up until the rider's data is loaded, then renders `children`. */
export function AppProviders({ children }: { children: ReactNode }) {
  const isReady = useStartup();

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <RuntimeProvider>
          <ReportsSync />
          <AlertsSync />
          <LocaleProvider>
            <AppearanceProvider>
              {children}
              <ConfirmationDialog />
            </AppearanceProvider>
          </LocaleProvider>
        </RuntimeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
