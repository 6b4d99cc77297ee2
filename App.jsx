import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '@/shared/state/useServices';
import { AppRoot } from '@/shell/AppRoot';
import { DeviceRoot } from '@/shell/DeviceRoot';
import { ErrorBoundary } from '@/shell/ErrorBoundary';

/** @param props.services - Everything outside the app; see `createServices`. */
export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <DeviceRoot>
        <SafeAreaProvider>
          <ErrorBoundary>
            <AppRoot />
          </ErrorBoundary>
        </SafeAreaProvider>
      </DeviceRoot>
    </ServicesContext>
  );
}
