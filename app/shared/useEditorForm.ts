import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { z } from 'zod';

import { useDialogs } from '@/app/overlay/useDialogs';
import { getFieldErrors, type FieldErrors } from '@/domain/validation';

interface EditorForm<Values> {
  values: Values;
  /** Empty until the first edit, so that a blank form does not open with errors. */
  errors: FieldErrors<Values>;
  canSave: boolean;
  updateValues: (changes: Partial<Values>) => void;
  /** Leaves the screen if `write` succeeds. Otherwise reports the error and keeps the values. */
  submitWrite: (write: () => Promise<void>) => Promise<void>;
}

/** Holds and validates an editor's values, and asks before any navigation discards them. */
export function useEditorForm<Values extends object>(
  schema: z.ZodType,
  createInitialValues: () => Values,
): EditorForm<Values> {
  const navigation = useNavigation();
  const { showConfirmation, awaitWrite } = useDialogs();
  const [initialValues] = useState(createInitialValues);
  const [values, setValues] = useState(initialValues);
  const [status, setStatus] = useState<'editing' | 'writing' | 'finished'>('editing');
  const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);
  const errors = getFieldErrors(schema, values);

  usePreventRemove(isDirty && status !== 'finished', async ({ data }) => {
    const shouldDiscard = await showConfirmation({
      title: 'Discard changes?',
      message: 'Your changes have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  // An effect, because the guard above is lifted only by the render that follows the write.
  useEffect(() => {
    if (status === 'finished') navigation.goBack();
  }, [status, navigation]);

  const updateValues = useCallback(
    (changes: Partial<Values>) => setValues((current) => ({ ...current, ...changes })),
    [],
  );

  return {
    values,
    errors: values === initialValues ? {} : errors,
    canSave: status === 'editing' && Object.keys(errors).length === 0,
    updateValues,
    async submitWrite(write) {
      setStatus('writing');
      // Lets the disabled Save button appear before a long list is serialized.
      await new Promise((resolve) => setTimeout(resolve));
      setStatus((await awaitWrite(write())) ? 'finished' : 'editing');
    },
  };
}
