import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { type AppErrorCode, parseError } from '@/lib/api-error';
import { getErrorMessage } from '@/lib/error-messages';

/** Assigns a request's failure to the field that its code or its 422 names, else to the form. */
export function setFormError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  fieldsByCode: Partial<Record<AppErrorCode, Path<Values>>> = {},
): void {
  const { code, fields } = parseError(error);
  const isFormField = (name: string): name is Path<Values> => name in form.getValues();
  const name = fieldsByCode[code] ?? fields.find(isFormField) ?? 'root';
  form.setError(name, { message: getErrorMessage(error) }, { shouldFocus: true });
}
