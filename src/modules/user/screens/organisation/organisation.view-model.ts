import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi } from '../../../../core/api.context';
import type { Organisation, Place } from '../../../../core/api.generated';
import { queryKeys } from '../../../../core/query-keys';
import {
  useDiscardGuard,
  useInvalidatePlan,
  useToast,
} from '../../../../shared/hooks';
import { createFieldRules } from '../../../../shared/i18n/field-rules';
import { updateOrganisation } from '../../user.repository';

const RIDE_LIMIT_RANGE = { min: 5, max: 600 };

interface OrganisationValues extends Pick<
  Organisation,
  'name' | 'timezone' | 'phone' | 'centre' | 'closureDates'
> {
  maxRideMinutes: string;
}

interface OrganisationViewModel {
  control: Control<OrganisationValues>;
  isSaving: boolean;
  error: unknown;
  saveOrganisation: () => void;
}

function isValidRideLimit(text: string): boolean {
  const minutes = Number(text);
  return (
    Number.isInteger(minutes) &&
    minutes >= RIDE_LIMIT_RANGE.min &&
    minutes <= RIDE_LIMIT_RANGE.max
  );
}

export function useOrganisationViewModel(
  organisation: Organisation,
): OrganisationViewModel {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const toast = useToast();
  const invalidatePlan = useInvalidatePlan();
  const rules = createFieldRules(t);
  const form = useForm<OrganisationValues>({
    // `values` follows a refetch, so that a cached copy never overwrites another coordinator's edit.
    values: {
      ...organisation,
      maxRideMinutes: String(organisation.maxRideMinutes),
    },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(
      z.object({
        name: rules.requiredName,
        timezone: rules.requiredName,
        phone: rules.optionalPhone,
        centre: z.custom<Place>().optional(),
        maxRideMinutes: z
          .string()
          .refine(
            isValidRideLimit,
            t('user.organisation.rideLimitError', RIDE_LIMIT_RANGE),
          ),
        closureDates: z.array(z.string()),
      }),
    ),
  });
  const releaseGuard = useDiscardGuard(
    Object.keys(form.formState.dirtyFields).length > 0,
  );

  const saving = useMutation({
    mutationFn: (values: OrganisationValues) =>
      updateOrganisation(api, organisation.id, {
        ...values,
        maxRideMinutes: Number(values.maxRideMinutes),
      }),
    onSuccess: saved => {
      queryClient.setQueryData(queryKeys.organisation, saved);
      void queryClient.invalidateQueries({ queryKey: queryKeys.currentUser });
    },
    onSettled: invalidatePlan,
  });

  const closeForm = (): void => {
    toast.showSuccess(t('common.saved'));
    releaseGuard();
    navigation.goBack();
  };

  return {
    control: form.control,
    isSaving: saving.isPending,
    error: saving.error,
    saveOrganisation: form.handleSubmit(values =>
      saving.mutate(values, { onSuccess: closeForm }),
    ),
  };
}
