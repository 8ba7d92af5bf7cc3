import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services';
import { prepareDatabase } from '@/storage/prepareDatabase';

import { createDraftStore } from './draftStore';
import { createRevisionStore } from './revisionStore';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';

/** Opens the database and creates the stores of one app launch. */
export function createAppEnvironment(services: Services) {
  const database = services.openDatabase();
  try {
    prepareDatabase(database);
    const locale = services.getLocale();
    return {
      services,
      database,
      locale,
      settingsStore: createSettingsStore(database, locale),
      draftStore: createDraftStore(database),
      toastStore: createToastStore(),
      /** The mounted sheets, of which only the first is presented. */
      sheetQueueStore: createStore<{ sheetIds: string[] }>(() => ({ sheetIds: [] })),
      revisionStore: createRevisionStore(),
    };
  } catch (error) {
    database.close();
    throw error;
  }
}

export type AppEnvironment = ReturnType<typeof createAppEnvironment>;
