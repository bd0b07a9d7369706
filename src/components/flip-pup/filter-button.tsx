import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { MultiChipGroup } from '@/components/ui/chip-group';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { countFilters, EMPTY_FILTERS } from '@/data/deck-filters';
import { AGE_GROUP_OPTIONS, SIZE_OPTIONS, TEMPERAMENT_OPTIONS } from '@/data/dog-labels';
import { useDeckFilters } from '@/hooks/use-deck';

/** The header button and its sheet. The deck reloads once, when the draft is applied. */
export function FilterButton(): ReactNode {
  const [filters, setFilters] = useDeckFilters();
  const [draft, setDraft] = useState(filters);
  const [isOpen, setIsOpen] = useState(false);
  const filterCount = countFilters(filters);

  function openSheet() {
    setDraft(filters);
    setIsOpen(true);
  }

  function applyDraft() {
    setFilters(draft);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon={filterCount > 0 ? 'options' : 'options-outline'}
        label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
        variant={filterCount > 0 ? 'primary' : 'outlined'}
        onPress={openSheet}
      />
      <Sheet
        visible={isOpen}
        title="Who would you like to meet?"
        message="Pick as many as you like, or none for everyone."
        onClose={() => setIsOpen(false)}
      >
        <MultiChipGroup
          label="Size"
          options={SIZE_OPTIONS}
          values={draft.size}
          onChange={(size) => setDraft({ ...draft, size })}
        />
        <MultiChipGroup
          label="Age"
          options={AGE_GROUP_OPTIONS}
          values={draft.age_group}
          onChange={(ageGroups) => setDraft({ ...draft, age_group: ageGroups })}
        />
        <MultiChipGroup
          threeColumns
          label="Temperament"
          options={TEMPERAMENT_OPTIONS}
          values={draft.temperament}
          onChange={(temperament) => setDraft({ ...draft, temperament })}
        />
        <Button label="Show pups" icon="paw" onPress={applyDraft} />
        <Button
          label="Clear all"
          variant="link"
          disabled={countFilters(draft) === 0}
          onPress={() => setDraft(EMPTY_FILTERS)}
        />
      </Sheet>
    </>
  );
}
