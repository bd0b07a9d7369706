import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MissingPinCard } from '@/components/map/missing-pin-card';
import { PinCard } from '@/components/map/pin-card';
import { PinListPage } from '@/components/map/pin-list-page';
import { PinMapPage } from '@/components/map/pin-map-page';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useContainer } from '@/hooks/use-container';
import { useMapData } from '@/hooks/use-map-data';

export default function MapScreen(): ReactNode {
  const { MapView } = useContainer().services;
  const { dogId } = useLocalSearchParams<{ dogId?: string }>();
  const [isListOpen, setIsListOpen] = useState(false);
  const data = useMapData(dogId);

  function selectDog(nextDogId: string): void {
    setIsListOpen(false);
    router.setParams({ dogId: nextDogId });
  }
  const closeCard = () => router.setParams({ dogId: undefined });
  const closeList = () => setIsListOpen(false);

  let card: ReactNode = null;
  if (data.selectedPin) {
    card = <PinCard pin={data.selectedPin} onClose={closeCard} />;
  } else if (dogId && data.isSelectedPinMissing) {
    card = <MissingPinCard dogId={dogId} onClose={closeCard} />;
  }
  useAndroidBack(card ? closeCard : isListOpen ? closeList : null);

  const pageProps = { data, card, onSelectDog: selectDog };
  if (MapView === null) return <PinListPage {...pageProps} />;
  if (isListOpen) return <PinListPage {...pageProps} onShowMap={closeList} />;
  return (
    <PinMapPage
      {...pageProps}
      MapView={MapView}
      onPressMap={closeCard}
      onShowList={() => {
        closeCard();
        setIsListOpen(true);
      }}
    />
  );
}
