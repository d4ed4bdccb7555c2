import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { useApi } from '../../../../core/api.context';
import type {
  AbsencePeriod,
  Passenger,
  PlannedAbsence,
} from '../../../../core/api.generated';
import {
  useDialogDiscardGuard,
  useIdempotentCreation,
  useInvalidatePlan,
  useToast,
  useToday,
} from '../../../../shared/hooks';
import { createFieldRules } from '../../../../shared/i18n/field-rules';
import { useCachePassenger } from '../../passenger.mutations';
import { createAbsence, deleteAbsence } from '../../passenger.repository';

export const ABSENCE_PERIODS: AbsencePeriod[] = [
  'both',
  'morning',
  'afternoon',
];

type AbsenceValues = Omit<PlannedAbsence, 'id'>;

interface AbsenceFormViewModel {
  control: Control<AbsenceValues>;
  isSaving: boolean;
  error: unknown;
  saveAbsence: () => void;
}

export function useAbsenceFormViewModel(
  passengerId: string,
  onSaved: () => void,
): AbsenceFormViewModel {
  const { t } = useTranslation();
  const api = useApi();
  const today = useToday();
  const toast = useToast();
  const cachePassenger = useCachePassenger();
  const invalidatePlan = useInvalidatePlan();
  const createIdempotently = useIdempotentCreation();
  const [id] = useState(() => createUuid());
  const form = useForm<AbsenceValues>({
    defaultValues: {
      startDate: today,
      endDate: today,
      period: 'both',
      note: '',
    },
    resolver: zodResolver(
      z
        .object({
          startDate: z.string(),
          endDate: z
            .string()
            .refine(
              endDate => endDate >= today,
              t('passenger.absence.endsInPast'),
            ),
          period: z.enum(ABSENCE_PERIODS),
          note: createFieldRules(t).optionalName,
        })
        .refine(({ startDate, endDate }) => startDate <= endDate, {
          path: ['endDate'],
          error: t('passenger.absence.endsBeforeStart'),
        }),
    ),
  });
  useDialogDiscardGuard(form.formState.isDirty);

  const saving = useMutation({
    mutationFn: (values: AbsenceValues) => {
      const storeAbsence = (): Promise<Passenger> =>
        createAbsence(api, passengerId, { ...values, id });
      // The API has no update for an absence.
      return createIdempotently(storeAbsence, async () => {
        await deleteAbsence(api, passengerId, id);
        return storeAbsence();
      });
    },
    onError: invalidatePlan,
    onSuccess: saved => {
      cachePassenger(saved);
      toast.showSuccess(t('passenger.absence.saved'));
      onSaved();
    },
  });

  return {
    control: form.control,
    isSaving: saving.isPending,
    error: saving.error,
    saveAbsence: form.handleSubmit(values => saving.mutate(values)),
  };
}
