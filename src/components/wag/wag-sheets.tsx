import type { ReactNode } from 'react';

import { BackgroundPermissionSheet } from '@/components/wag/background-permission-sheet';
import { DurationSheet } from '@/components/wag/duration-sheet';
import { IntroductionSheet } from '@/components/wag/introduction-sheet';
import { NoteSheet } from '@/components/wag/note-sheet';

/** Render it once: every switch and the status card open these sheets through the WAG store. */
export function WagSheets(): ReactNode {
  return (
    <>
      <IntroductionSheet />
      <BackgroundPermissionSheet />
      <DurationSheet />
      <NoteSheet />
    </>
  );
}
