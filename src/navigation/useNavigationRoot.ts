import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppEnvironment } from '@/hooks/useAppEnvironment';

import { getLinkedStack } from './calculatorLinks';
import { HOME_ROUTE, type RouteParameters, type StackRoute } from './routes';
import { readStoredStack, writeStoredStack } from './storedStack';
import { useShortcutPublishing } from './useShortcutPublishing';
import { useUndoWithdrawal } from './useUndoWithdrawal';

/** Chooses the first screen, follows links, and stores the stack for the next launch. */
export function useNavigationRoot() {
  const { database, services } = useAppEnvironment();
  const { incomingLinks } = services;
  const navigationRef = useNavigationContainerRef<RouteParameters>();
  const promoteCalculator = useShortcutPublishing();
  const [failedRouteKeys] = useState(() => new Set<string>());
  const [initialState] = useState(() => {
    const launchUrl = incomingLinks.takePendingUrl();
    return { routes: launchUrl === null ? readStoredStack(database) : getLinkedStack(launchUrl) };
  });
  const updateRouteCount = useUndoWithdrawal(initialState.routes.length);

  useEffect(() => {
    function openPendingUrl() {
      const url = incomingLinks.takePendingUrl();
      if (url === null) return;
      const openRoutes = navigationRef.getRootState()?.routes ?? [];
      // A screen that keeps its key stays mounted, with its result. The reset removes the others,
      // and an editor with unsaved changes asks first.
      const routes = getLinkedStack(url).map((route, index) => {
        const openRoute = openRoutes[index];
        const isReusable = openRoute?.name === route.name && !failedRouteKeys.has(openRoute.key);
        return isReusable ? { ...route, key: openRoute.key } : route;
      });
      navigationRef.reset({ routes });
    }
    const unsubscribe = incomingLinks.subscribe(openPendingUrl);
    // A URL may have arrived between the first render and the subscription.
    openPendingUrl();
    return unsubscribe;
  }, [incomingLinks, navigationRef, failedRouteKeys]);

  function storeNavigation() {
    const routes = navigationRef.isReady() ? navigationRef.getRootState()?.routes : undefined;
    if (!routes) return;
    updateRouteCount(routes.length);
    const hasFailedScreen = routes.some(({ key }) => failedRouteKeys.has(key));
    const currentRoute = navigationRef.getCurrentRoute();
    try {
      writeStoredStack(database, hasFailedScreen ? [HOME_ROUTE] : (routes as StackRoute[]));
      if (currentRoute?.name === 'Calculator') promoteCalculator(currentRoute.params.calculatorId);
    } catch (error) {
      // A full disk must not stop navigation. Screens report the writes that hold the user's work.
      console.warn('Storing the navigation state failed', error);
    }
  }

  function markRouteFailed(routeKey: string) {
    failedRouteKeys.add(routeKey);
    storeNavigation();
  }

  return { navigationRef, initialState, storeNavigation, markRouteFailed };
}
