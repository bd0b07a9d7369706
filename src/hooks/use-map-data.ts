import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { listPins } from '@/api/sdk.gen';
import type { Pin } from '@/api/types.gen';
import { sortPinsByDistance } from '@/data/pins';
import type { LocationFix } from '@/data/position';
import { useMe } from '@/hooks/use-me';
import { useNapFix } from '@/hooks/use-nap-fix';
import { type PinsResult, usePins } from '@/hooks/use-pins';
import { useWagPhase } from '@/hooks/use-wag';
import { queryKeys } from '@/lib/query-keys';

const REFETCH_INTERVAL_MS = 10_000;

export interface MapData extends PinsResult {
  napFix: LocationFix | null;
  /** Without a home area or a live position, the server cannot tell who is nearby. */
  needsHomeArea: boolean;
  selectedPin: Pin | undefined;
  /** The server has confirmed that the selected dog has no pin. */
  isSelectedPinMissing: boolean;
}

/** The pins by distance. The selected dog is fetched on its own, since it can be on any page. */
export function useMapData(selectedDogId: string | undefined): MapData {
  const isFocused = useIsFocused();
  const napFix = useNapFix();
  const isWagging = useWagPhase() === 'wag';
  const hasHomeArea = useMe().home_area !== null;
  const { pins: listedPins, status, query } = usePins(REFETCH_INTERVAL_MS);
  const { data: lookupPins } = useQuery({
    queryKey: [...queryKeys.mapPins, selectedDogId],
    queryFn: selectedDogId
      ? async () => (await listPins({ query: { dog_id: selectedDogId } })).data.items
      : skipToken,
    refetchInterval: isFocused && REFETCH_INTERVAL_MS,
    gcTime: 0,
  });

  const hasLookup = status === 'live' && lookupPins !== undefined;
  const otherPins = listedPins.filter((pin) => pin.dog.id !== selectedDogId);
  const pins = sortPinsByDistance(hasLookup ? [...otherPins, ...lookupPins] : listedPins, napFix);

  return {
    pins,
    status,
    query,
    napFix,
    needsHomeArea: !hasHomeArea && !isWagging,
    selectedPin: pins.find((pin) => pin.dog.id === selectedDogId),
    isSelectedPinMissing: hasLookup && lookupPins.length === 0,
  };
}
