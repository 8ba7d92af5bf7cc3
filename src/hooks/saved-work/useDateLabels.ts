import { useMemo } from 'react';

import { formatRelativeDay, formatTime } from '@/i18n/formatDate';

import { useAppEnvironment } from '../useAppEnvironment';
import { useFormatter } from '../useFormatter';

export function useDateLabels() {
  const { services } = useAppEnvironment();
  const formatter = useFormatter();
  return useMemo(() => {
    const formatDay = (date: Date) => formatRelativeDay(date, services.getCurrentTime(), formatter);
    return {
      formatDay,
      formatDayAndTime: (date: Date) =>
        formatter.t('savedWork.dayAndTime', {
          day: formatDay(date),
          time: formatTime(date, formatter),
        }),
    };
  }, [services, formatter]);
}
