import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RouteParameters } from '@/navigation/routes';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParameters>>();
}
