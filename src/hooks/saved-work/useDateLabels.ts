import { useMemo } from 'react';

import { formatRelativeDay, formatTime } from '@/i18n/formatDate';

import { useAppEnvironment } from '../useAppEnvironment';
import { useFormatter } from '../useFormatter';

export function useDateLabels() {
  const { services } = useAppEnvironment();
  const { t, language } = useFormatter();
  return useMemo(() => {
    const formatDay = (date: Date) => formatRelativeDay(date, services.getCurrentTime(), language);
    return {
      formatDay,
      formatDayAndTime: (date: Date) =>
        t('savedWork.dayAndTime', { day: formatDay(date), time: formatTime(date) }),
    };
  }, [services, t, language]);
}
