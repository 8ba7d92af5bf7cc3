import { createStore } from 'zustand/vanilla';

import { i18nInstance } from '@/i18n/translator';
import type { Database } from '@/services/database';
import type { DeviceLocale } from '@/services/locale';
import { readAppState, writeAppState } from '@/storage/appStateRepository';

import { getDefaultSettings, settingsSchema, type Settings } from './settings';

interface SettingsState {
  settings: Settings;
  /** Throws, and changes nothing, if the database write fails. */
  updateSettings: (changes: Partial<Settings>) => void;
}

const SETTINGS_KEY = 'settings';

/** Only settings that the user chose are stored; the others keep following the phone. */
export function createSettingsStore(database: Database, locale: DeviceLocale) {
  const defaults = getDefaultSettings(locale);
  let chosenSettings = readAppState(database, SETTINGS_KEY, settingsSchema.partial());

  function applySettings(): Settings {
    const settings = { ...defaults, ...chosenSettings };
    void i18nInstance.changeLanguage(settings.language);
    return settings;
  }

  return createStore<SettingsState>((set) => ({
    settings: applySettings(),
    updateSettings(changes) {
      writeAppState(database, SETTINGS_KEY, { ...chosenSettings, ...changes });
      chosenSettings = { ...chosenSettings, ...changes };
      set({ settings: applySettings() });
    },
  }));
}
