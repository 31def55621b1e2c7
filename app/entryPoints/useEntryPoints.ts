import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/app/AppContext';
import { useOverlays } from '@/app/overlay/OverlayContext';
import type { RouteParams } from '@/app/routes';
import type { Destination } from '@/domain/links';
import { combineSubscriptions } from '@/services/unsubscribe';

import { useLinkHandler } from './useLinkHandler';

/** The routes that each destination puts above the checklist. */
const DESTINATION_ROUTES: Record<Destination, { name: keyof RouteParams; params?: object }[]> = {
  today: [],
  add: [{ name: 'ItemEditor' }],
  search: [{ name: 'Items', params: { focusesSearch: true } }],
};

/**
 * Handles notification taps, quick actions and links. It subscribes only once navigation is ready,
 * and each service holds the event that launched the app until then.
 */
export function useEntryPoints(
  navigation: NavigationContainerRef<RouteParams>,
  isReady: boolean,
): void {
  const { notifier, quickActions, links } = useServices();
  const overlays = useOverlays();

  // A reset starts a new checklist, which is on Today. An editor with changes intercepts it.
  function openDestination(destination: Destination): void {
    overlays.closeAll();
    navigation.reset({ routes: [{ name: 'Checklist' }, ...DESTINATION_ROUTES[destination]] });
  }

  const handleDestination = useEffectEvent(openDestination);
  const handleLink = useEffectEvent(useLinkHandler(openDestination));

  useEffect(() => {
    if (!isReady) return;
    return combineSubscriptions(
      notifier.onOpen(() => handleDestination('today')),
      quickActions.onSelect((destination) => handleDestination(destination)),
      links.onOpen((link) => handleLink(link)),
    );
  }, [isReady, notifier, quickActions, links]);
}
