import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { useApi } from '../../../../core/api.context';
import type {
  AbsencePeriod,
  PlannedAbsence,
} from '../../../../core/api.generated';
import { useToast, useToday } from '../../../../shared/hooks';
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

const isSameAbsence = (first: AbsenceValues, second: AbsenceValues): boolean =>
  (['startDate', 'endDate', 'period', 'note'] as const).every(
    key => first[key] === second[key],
  );

export function useAbsenceFormViewModel(
  passengerId: string,
  onSaved: () => void,
): AbsenceFormViewModel {
  const { t } = useTranslation();
  const api = useApi();
  const today = useToday();
  const toast = useToast();
  const cachePassenger = useCachePassenger();
  const [id] = useState(() => generateUuid());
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

  const saving = useMutation({
    mutationFn: async (values: AbsenceValues) => {
      const saved = await createAbsence(api, passengerId, { ...values, id });
      const stored = saved.plannedAbsences.find(absence => absence.id === id);
      if (!stored || isSameAbsence(stored, values)) {
        return saved;
      }
      // An earlier attempt stored other values, and its reply was lost.
      await deleteAbsence(api, passengerId, id);
      return createAbsence(api, passengerId, { ...values, id });
    },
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
