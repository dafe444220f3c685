import { AppProviders } from '@/components/shell/app-providers';
import { RootStack } from '@/components/shell/root-stack';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
