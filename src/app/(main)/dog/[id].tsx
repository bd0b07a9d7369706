import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DogProfilePage } from '@/components/dog-profile/dog-profile-page';

export default function DogProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DogProfilePage key={id} dogId={id} />;
}
