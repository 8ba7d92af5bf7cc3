import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { zhCN } from 'date-fns/locale/zh-CN';
import { subDays } from 'date-fns/subDays';

import type { Language } from './languages';
import { TRANSLATORS } from './translator';

const DATE_FORMATS = {
  en: { locale: enUS, dayInYear: 'EEEE d MMMM', fullDate: 'd MMMM yyyy' },
  'zh-Hans': { locale: zhCN, dayInYear: 'M月d日 EEEE', fullDate: 'yyyy年M月d日' },
  es: { locale: es, dayInYear: "EEEE d 'de' MMMM", fullDate: "d 'de' MMMM 'de' yyyy" },
};

export function formatTime(date: Date): string {
  return format(date, 'HH:mm');
}

export function formatFullDate(date: Date, language: Language): string {
  const { locale, fullDate } = DATE_FORMATS[language];
  return format(date, fullDate, { locale });
}

/** Names the day of `date` as seen from `now`: today, yesterday, a day of this year or a date. */
export function formatRelativeDay(date: Date, now: Date, language: Language): string {
  if (isSameDay(date, now)) return TRANSLATORS[language]('common.today');
  if (isSameDay(date, subDays(now, 1))) return TRANSLATORS[language]('common.yesterday');
  if (!isSameYear(date, now)) return formatFullDate(date, language);
  const { locale, dayInYear } = DATE_FORMATS[language];
  return format(date, dayInYear, { locale });
}
