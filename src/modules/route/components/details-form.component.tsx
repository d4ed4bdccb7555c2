import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RouteType } from '../../../core/api.generated';
import {
  Button,
  Field,
  FormTextField,
  routeTypeAppearances,
  SegmentedControl,
} from '../../../shared/components';
import { useDialogDiscardGuard } from '../../../shared/hooks';
import { createFieldRules } from '../../../shared/i18n/field-rules';
import type { RouteDraft } from '../domain/route-draft';

const ROUTE_TYPES: RouteType[] = ['morning', 'afternoon'];

interface DetailsFormProps {
  draft: RouteDraft;
  onSubmit: (details: Pick<RouteDraft, 'name' | 'type'>) => void;
}

export function DetailsForm({
  draft,
  onSubmit,
}: DetailsFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: draft.name, type: draft.type },
    resolver: zodResolver(
      z.object({
        name: createFieldRules(t).requiredName,
        type: z.enum(ROUTE_TYPES),
      }),
    ),
  });
  useDialogDiscardGuard(formState.isDirty);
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
          choices={ROUTE_TYPES.map(value => ({
            value,
            label: t(`route.type.${value}`),
            icon: routeTypeAppearances[value].icon,
          }))}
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
