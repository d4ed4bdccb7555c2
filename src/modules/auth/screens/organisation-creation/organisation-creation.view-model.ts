import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { NewOrganisation } from '../../../../core/api.generated';
import { usePlatform } from '../../../../platform/platform.context';
import { useDiscardGuard } from '../../../../shared/hooks';
import { createFieldRules } from '../../../../shared/i18n/field-rules';
import { useVerifyCode } from '../../auth.mutations';

interface OrganisationCreationViewModel {
  control: Control<NewOrganisation>;
  isSaving: boolean;
  error: unknown;
  createOrganisation: () => void;
}

export function useOrganisationCreationViewModel(
  email: string,
  code: string,
): OrganisationCreationViewModel {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const verification = useVerifyCode();
  const { requiredName } = createFieldRules(t);
  const form = useForm({
    defaultValues: {
      name: '',
      displayName: '',
      timezone: device.getTimezone(),
    },
    resolver: zodResolver(
      z.object({
        name: requiredName,
        displayName: requiredName,
        timezone: requiredName,
      }),
    ),
  });
  useDiscardGuard(form.formState.isDirty);
  return {
    control: form.control,
    isSaving: verification.isPending,
    error: verification.error,
    createOrganisation: form.handleSubmit(newOrganisation =>
      verification.mutate({ email, code, newOrganisation }),
    ),
  };
}
