import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Field,
  FormTextField,
  SegmentedControl,
} from '../../../shared/components';
import { createFieldRules } from '../../../shared/i18n/field-rules';
import type { RouteDraft } from '../domain/route-draft';

interface DetailsFormProps {
  draft: RouteDraft;
  onSubmit: (details: Pick<RouteDraft, 'name' | 'type'>) => void;
}

export function DetailsForm({
  draft,
  onSubmit,
}: DetailsFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: draft.name, type: draft.type },
    resolver: zodResolver(
      z.object({
        name: createFieldRules(t).requiredName,
        type: z.enum(['morning', 'afternoon']),
      }),
    ),
  });
  const { field: type } = useController({ control, name: 'type' });
  const submitDetails = handleSubmit(details => onSubmit(details));
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('route.details.name')}
        placeholder={t('route.details.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Field
        label={t('route.details.type')}
        hint={t(`route.details.${type.value}Hint`)}
      >
        <SegmentedControl
          choices={[
            { value: 'morning', label: t('route.type.morning'), icon: 'sunny' },
            {
              value: 'afternoon',
              label: t('route.type.afternoon'),
              icon: 'home',
            },
          ]}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
      <Button
        label={t(draft.name ? 'common.done' : 'common.continue')}
        onPress={submitDetails}
      />
    </>
  );
}
