import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Banner } from '@/components/ui/banner';

/** Shows the failure that `setFormError` could not assign to a field. */
export function FormErrorBanner<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
