import type { Region } from '@/i18n/formatter';

export interface DeviceLocale extends Required<Region> {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
}
