import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './src/api/services';
import { Halt } from './src/screens/navigation/Halt';
import { Launch } from './src/screens/navigation/Launch';
import { useLaunch } from './src/screens/navigation/useLaunch';

export const appWith = (services: Services) =>
  function App() {
    // Called above `SafeAreaProvider`, which mounts no children until it knows the insets.
    const launch = useLaunch(services);
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Launch {...launch} />
      </SafeAreaProvider>
    );
  };

export const appWithout = (missingSettings: string[]) =>
  function App() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Halt
          title="No Firebase project is set"
          message={`Set these variables, as .env.example shows, and build again:\n\n${missingSettings.join('\n')}`}
        />
      </SafeAreaProvider>
    );
  };
