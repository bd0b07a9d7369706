import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { TextField } from '@/components/ui/text-field';
import { MAX_WAG_NOTE_LENGTH } from '@/data/active-wag';
import { validateMaxLength } from '@/data/text';
import { useActiveWag, useUpdateWag, useWagSheet } from '@/hooks/use-wag';

export function NoteSheet(): ReactNode {
  const sheet = useWagSheet('note');
  const activeWag = useActiveWag();
  const updateWag = useUpdateWag();
  // Kept until it is saved, so that closing the sheet by accident loses nothing.
  const [draft, setDraft] = useState<string | null>(null);

  const note = draft ?? activeWag?.note ?? '';
  const error = validateMaxLength(note, MAX_WAG_NOTE_LENGTH);

  function handleSaved(): void {
    setDraft(null);
    sheet.closeSheet();
  }

  function saveNote(): void {
    if (!error) updateWag.mutate({ note: note.trim() || null }, { onSuccess: handleSaved });
  }

  return (
    <ConfirmSheet
      visible={sheet.isOpen}
      title="Help friends find you"
      message="It shows with your pin. NAP erases it."
      confirmLabel="Save note"
      busy={updateWag.isPending}
      onConfirm={saveNote}
      onClose={sheet.closeSheet}
    >
      <TextField
        label="Note"
        icon="location-outline"
        placeholder="By the pond"
        returnKeyType="done"
        value={note}
        error={error}
        maxCharacters={MAX_WAG_NOTE_LENGTH}
        onChangeText={setDraft}
        onSubmitEditing={saveNote}
      />
    </ConfirmSheet>
  );
}
