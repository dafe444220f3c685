import { AppProviders } from '@/components/shell/app-providers';
import { RootStack } from '@/components/shell/root-stack';

export { AppRecoveryScreen as ErrorBoundary } from '@/components/shell/recovery-screen';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
