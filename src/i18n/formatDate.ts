import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { zhCN } from 'date-fns/locale/zh-CN';
import { subDays } from 'date-fns/subDays';

import type { Formatter } from './formatter';

const DATE_FORMATS = {
  en: { locale: enUS, dayInYear: 'EEEE d MMMM', fullDate: 'd MMMM yyyy', time12: 'h:mm\u00A0a' },
  'en-US': {
    locale: enUS,
    dayInYear: 'EEEE, MMMM d',
    fullDate: 'MMMM d, yyyy',
    time12: 'h:mm\u00A0a',
  },
  'zh-Hans': { locale: zhCN, dayInYear: 'M月d日 EEEE', fullDate: 'yyyy年M月d日', time12: 'ah:mm' },
  es: {
    locale: es,
    dayInYear: "EEEE d 'de' MMMM",
    fullDate: "d 'de' MMMM 'de' yyyy",
    time12: 'h:mm\u00A0aaaa',
  },
};

function getDateFormats({ language, region }: Formatter) {
  return DATE_FORMATS[language === 'en' && region.regionCode === 'US' ? 'en-US' : language];
}

export function formatTime(date: Date, formatter: Formatter): string {
  const { locale, time12 } = getDateFormats(formatter);
  return format(date, formatter.region.uses12HourClock ? time12 : 'HH:mm', { locale });
}

export function formatFullDate(date: Date, formatter: Formatter): string {
  const { locale, fullDate } = getDateFormats(formatter);
  return format(date, fullDate, { locale });
}

/** Names the day of `date` as seen from `now`: today, yesterday, a day of this year or a date. */
export function formatRelativeDay(date: Date, now: Date, formatter: Formatter): string {
  if (isSameDay(date, now)) return formatter.t('common.today');
  if (isSameDay(date, subDays(now, 1))) return formatter.t('common.yesterday');
  if (!isSameYear(date, now)) return formatFullDate(date, formatter);
  const { locale, dayInYear } = getDateFormats(formatter);
  return format(date, dayInYear, { locale }).replace(/^./, (letter) => letter.toUpperCase());
}
