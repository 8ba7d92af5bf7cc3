import type { NumberSeparators } from '@/i18n/formatNumber';

export interface DeviceLocale extends NumberSeparators {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  regionCode: string | null;
}
