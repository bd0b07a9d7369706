import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';

import { listFramedPositions } from '@/data/pins';
import type { Coordinates } from '@/data/position';
import type { MapData } from '@/hooks/use-map-data';
import type { MapHandle } from '@/lib/services';

/** Moves the camera when there is something new to show, and never because of a refresh. */
export function useMapCamera(
  { pins, selectedPin }: MapData,
  ownFix: Coordinates | null,
  homeCenter: Coordinates | null,
): RefObject<MapHandle | null> {
  const mapRef = useRef<MapHandle>(null);

  const centerOnSelectedPin = useEffectEvent(() => {
    if (selectedPin) mapRef.current?.centerOn(selectedPin);
  });
  const selectedDogId = selectedPin?.dog.id;
  useEffect(() => centerOnSelectedPin(), [selectedDogId]);

  const fitPins = useEffectEvent(() => {
    const positions = selectedPin ? [selectedPin] : listFramedPositions(pins, ownFix ?? homeCenter);
    mapRef.current?.fitPositions(positions);
  });
  const hasPins = pins.length > 0;
  useEffect(() => {
    if (hasPins) fitPins();
  }, [hasPins]);

  const hasFix = ownFix !== null;
  const hasHomeCenter = homeCenter !== null;
  useEffect(() => fitPins(), [hasFix, hasHomeCenter]);

  return mapRef;
}
