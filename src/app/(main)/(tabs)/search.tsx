import { type ReactNode, useState } from 'react';

import { SearchField } from '@/components/search/search-field';
import { SearchIntro } from '@/components/search/search-intro';
import { SearchResults } from '@/components/search/search-results';
import { TabPage } from '@/components/ui/tab-page';
import { WagSwitch } from '@/components/wag/wag-switch';
import { parseSearchName } from '@/data/search';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const DEBOUNCE_DELAY_MS = 250;

export default function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const name = useDebouncedValue(parseSearchName(text), DEBOUNCE_DELAY_MS);

  return (
    <TabPage overline="Find a friend" title="Search" action={<WagSwitch />}>
      <SearchField text={text} onChangeText={setText} />
      {name === null ? <SearchIntro /> : <SearchResults name={name} />}
    </TabPage>
  );
}
