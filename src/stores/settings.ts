import { z } from 'zod';

import { LANGUAGES, selectLanguage } from '@/i18n/languages';
import { PAPER_SIZES } from '@/reports/page';
import type { DeviceLocale } from '@/services/locale';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const LENGTH_UNITS = ['m', 'ft', 'km'] as const;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  unitSystem: z.enum(UNIT_SYSTEMS),
  lengthUnit: z.enum(LENGTH_UNITS),
  paperSize: z.enum(PAPER_SIZES),
  preparedBy: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_LENGTH_UNITS = { metric: 'm', imperial: 'ft' } as const;

const IMPERIAL_REGIONS = ['US', 'PR', 'LR'];
/** The regions whose default paper size is US Letter in Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultSettings({ languageTags, regionCode }: DeviceLocale): Settings {
  const unitSystem = IMPERIAL_REGIONS.includes(regionCode ?? '') ? 'imperial' : 'metric';
  return {
    language: selectLanguage(languageTags),
    theme: 'system',
    unitSystem,
    lengthUnit: DEFAULT_LENGTH_UNITS[unitSystem],
    paperSize: LETTER_REGIONS.includes(regionCode ?? '') ? 'Letter' : 'A4',
    preparedBy: '',
  };
}
