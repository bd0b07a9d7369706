import type { ReactNode } from 'react';

import { SavedHomeAreaChooser } from '@/components/home-area/home-area-chooser';
import { HomeAreaSummary } from '@/components/home-area/home-area-summary';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StackPage } from '@/components/ui/stack-page';
import { useMe } from '@/hooks/use-me';

export default function HomeAreaScreen(): ReactNode {
  const { dog, home_area: homeArea } = useMe();
  return (
    <StackPage title="Home area">
      <ScrollContent>
        {homeArea ? (
          <HomeAreaSummary homeArea={homeArea} />
        ) : (
          <EmptyState
            title={`Where does ${dog.name} play?`}
            text="A home area brings you nearby pups, their posts and their Wag alerts."
          />
        )}
        <SavedHomeAreaChooser />
      </ScrollContent>
    </StackPage>
  );
}
