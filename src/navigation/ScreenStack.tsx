import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CablePackEditorScreen } from '@/screens/CablePackEditorScreen';
import { CablePacksScreen } from '@/screens/CablePacksScreen';
import { CalculatorScreen } from '@/screens/CalculatorScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { ProjectScreen } from '@/screens/ProjectScreen';
import { ReportPreviewScreen } from '@/screens/ReportPreviewScreen';
import { SavedCalculationScreen } from '@/screens/SavedCalculationScreen';
import { SavedWorkScreen } from '@/screens/SavedWorkScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import type { RouteParameters } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator<RouteParameters>();

export function ScreenStack({ onScreenError }: { onScreenError: (routeKey: string) => void }) {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, title: 'Kilovar' }}
      screenLayout={({ route, children }) => (
        <ScreenErrorBoundary onError={() => onScreenError(route.key)}>
          {children}
        </ScreenErrorBoundary>
      )}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Calculator" component={CalculatorScreen} />
      <Stack.Screen name="SavedCalculation" component={SavedCalculationScreen} />
      <Stack.Screen name="SavedWork" component={SavedWorkScreen} />
      <Stack.Screen name="Project" component={ProjectScreen} />
      <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
      <Stack.Screen name="CablePacks" component={CablePacksScreen} />
      <Stack.Screen name="CablePackEditor" component={CablePackEditorScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
