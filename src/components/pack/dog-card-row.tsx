import type { ReactNode } from 'react';

import type { DogCard } from '@/api/types.gen';
import { DogRow } from '@/components/ui/dog-row';
import { formatRoughDistance } from '@/data/distance';
import { formatBreed } from '@/data/dog-subtitle';
import { openDogProfile } from '@/lib/navigation';

type DogCardRowProps = {
  dog: DogCard;
  /** The control at the end of the row. */
  children: ReactNode;
};

/** The distance has a line of its own, so that a long breed cannot truncate it. */
export function DogCardRow({ dog, children }: DogCardRowProps): ReactNode {
  return (
    <DogRow
      dog={dog}
      subtitle={formatBreed(dog)}
      footnote={dog.distance_km === null ? undefined : formatRoughDistance(dog.distance_km)}
      onPress={() => openDogProfile(dog.id)}
      trailing={children}
    />
  );
}
