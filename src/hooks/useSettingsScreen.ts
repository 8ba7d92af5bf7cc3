import { DEFAULT_LENGTH_UNITS, type Settings } from '@/stores/settings';

import { useAppEnvironment, useSettings } from './useAppEnvironment';
import { useAppStateWrite } from './useDatabase';

export function useSettingsScreen() {
  const { settingsStore } = useAppEnvironment();
  const writeAppState = useAppStateWrite();

  function updateSettings(changes: Partial<Settings>) {
    writeAppState(() => settingsStore.getState().updateSettings(changes));
  }

  function changeUnitSystem(unitSystem: Settings['unitSystem']) {
    updateSettings({ unitSystem, lengthUnit: DEFAULT_LENGTH_UNITS[unitSystem] });
  }

  return { settings: useSettings(), updateSettings, changeUnitSystem };
}
