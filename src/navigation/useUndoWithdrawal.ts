import { useRef } from 'react';

import { useAppEnvironment } from '@/hooks/useAppEnvironment';

/**
 * Returns the function that takes the stack's route count after each navigation. A new screen
 * withdraws an Undo, which would change data behind it, such as the records of an open report.
 */
export function useUndoWithdrawal(initialRouteCount: number) {
  const { toastStore } = useAppEnvironment();
  const routeCountRef = useRef(initialRouteCount);

  return function updateRouteCount(routeCount: number) {
    const { toast, hideToast } = toastStore.getState();
    if (routeCount > routeCountRef.current && toast?.action) hideToast();
    routeCountRef.current = routeCount;
  };
}
