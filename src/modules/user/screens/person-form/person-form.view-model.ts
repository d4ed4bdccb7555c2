import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { getApiError } from '../../../../core/api-error';
import { useApi } from '../../../../core/api.context';
import type { Role, User, UserCreation } from '../../../../core/api.generated';
import {
  useConfirm,
  useDescribeError,
  useDiscardGuard,
  useInvalidatePlan,
  useToast,
} from '../../../../shared/hooks';
import { createFieldRules } from '../../../../shared/i18n/field-rules';
import { ROLES } from '../../roles';
import { createUser, updateUser } from '../../user.repository';

export type PersonValues = Required<Omit<UserCreation, 'id'>>;

interface PersonFormViewModel {
  control: Control<PersonValues>;
  isSaving: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
  savePerson: () => void;
  toggleActive: () => Promise<void>;
}

const isEmailError = (error: unknown): boolean =>
  ['email_in_use', 'invalid_email'].includes(getApiError(error)?.code ?? '');

/** Edits `person`, or invites a new one with `initialRole`. */
export function usePersonFormViewModel(
  person: User | undefined,
  initialRole: Role,
): PersonFormViewModel {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const describeError = useDescribeError();
  const invalidatePlan = useInvalidatePlan();
  const [newId] = useState(() => generateUuid());
  const rules = createFieldRules(t);
  const form = useForm<PersonValues>({
    defaultValues: person ?? {
      role: initialRole,
      displayName: '',
      email: '',
      phone: '',
      linkedPassengerIds: [],
    },
    resolver: zodResolver(
      z.object({
        role: z.enum(ROLES),
        displayName: rules.requiredName,
        email: rules.requiredEmail,
        phone: rules.optionalPhone,
        linkedPassengerIds: z.array(z.string()),
      }),
    ),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const [hasFailedBefore, setHasFailedBefore] = useState(false);

  const finishEditing = (message: string): void => {
    invalidatePlan();
    toast.showSuccess(message);
    releaseGuard();
    navigation.goBack();
  };

  const saving = useMutation({
    mutationFn: async (values: PersonValues) => {
      const fields = {
        ...values,
        linkedPassengerIds:
          values.role === 'family' ? values.linkedPassengerIds : [],
      };
      if (person) {
        return updateUser(api, person.id, fields);
      }
      const created = await createUser(api, { ...fields, id: newId });
      // An earlier attempt may have been stored, with earlier values, though its reply was lost.
      return hasFailedBefore ? updateUser(api, newId, fields) : created;
    },
    onSuccess: saved =>
      finishEditing(
        person
          ? t('common.saved')
          : t('user.person.invited', { name: saved.displayName }),
      ),
    onError: error => {
      setHasFailedBefore(true);
      if (isEmailError(error)) {
        form.setError(
          'email',
          { message: describeError(error) },
          { shouldFocus: true },
        );
      }
    },
  });

  const activation = useMutation({
    mutationFn: (user: User) =>
      updateUser(api, user.id, { active: !user.active }),
    onSuccess: saved =>
      finishEditing(
        t(
          saved.active ? 'user.person.reactivated' : 'user.person.deactivated',
          { name: saved.displayName },
        ),
      ),
    onError: toast.showError,
  });

  const confirmDeactivation = (user: User): Promise<boolean> =>
    confirm({
      title: t('user.person.deactivateQuestion', { name: user.displayName }),
      message: t(
        user.role === 'driver'
          ? 'user.person.deactivateDriverMessage'
          : 'user.person.deactivateMessage',
      ),
      confirmLabel: t('user.person.deactivate'),
      isDestructive: true,
    });

  return {
    control: form.control,
    isSaving: saving.isPending || activation.isPending,
    error: isEmailError(saving.error) ? null : saving.error,
    savePerson: form.handleSubmit(values => saving.mutate(values)),
    toggleActive: async () => {
      if (person && (!person.active || (await confirmDeactivation(person)))) {
        activation.mutate(person);
      }
    },
  };
}
