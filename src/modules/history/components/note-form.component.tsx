import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, ErrorBanner, FormTextField } from '../../../shared/components';
import { useDialogDiscardGuard } from '../../../shared/hooks';
import { createFieldRules } from '../../../shared/i18n/field-rules';

interface NoteFormProps {
  label: string;
  hint: string;
  submitLabel: string;

  /** A rejection is shown in the form, which keeps its text. */
  saveNote: (text: string) => Promise<void>;
}

/** The content of a sheet that saves a note. */
export function NoteForm({
  label,
  hint,
  submitLabel,

  saveNote,
}: NoteFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { text: '' },
    resolver: zodResolver(z.object({ text: createFieldRules(t).requiredText })),
  });
  useDialogDiscardGuard(form.formState.isDirty);
  const saving = useMutation({ mutationFn: saveNote });
  return (
    <>
      <FormTextField
        control={form.control}
        name="text"
        label={label}
        hint={hint}
        multiline
      />
      <ErrorBanner error={saving.error} />
      <Button
        label={submitLabel}
        isLoading={saving.isPending}
        onPress={form.handleSubmit(({ text }) => saving.mutate(text))}
      />
    </>
  );
}
