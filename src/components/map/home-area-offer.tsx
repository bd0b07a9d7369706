import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { openHomeArea } from '@/lib/navigation';

export function HomeAreaOffer(): ReactNode {
  return (
    <Banner
      icon="home"
      message="Set a home area to see nearby pups too."
      action={<Button label="Set home area" variant="link" onPress={openHomeArea} />}
    />
  );
}
