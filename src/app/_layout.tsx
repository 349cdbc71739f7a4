import { AppProviders } from '@/components/navigation/AppProviders';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { useStartupResources } from '@/hooks/useStartupResources';

export { ErrorScreen as ErrorBoundary } from '@/components/navigation/ErrorScreen';

export default function RootLayout() {
  const isLoaded = useStartupResources();

  return (
    isLoaded && (
      <AppProviders>
        <RootNavigator />
      </AppProviders>
    )
  );
}
