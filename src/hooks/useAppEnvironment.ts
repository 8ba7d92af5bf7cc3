import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AppEnvironment } from '@/stores/appEnvironment';
import type { Settings } from '@/stores/settings';
import type { Toast } from '@/stores/toastStore';

import { useRequiredContext } from './useRequiredContext';

export const AppEnvironmentContext = createContext<AppEnvironment | null>(null);

export function useAppEnvironment(): AppEnvironment {
  return useRequiredContext(AppEnvironmentContext, 'AppEnvironmentContext');
}

export function useSettings(): Settings {
  return useStore(useAppEnvironment().settingsStore, (state) => state.settings);
}

export function useShowToast(): (toast: Toast) => void {
  return useAppEnvironment().toastStore.getState().showToast;
}
