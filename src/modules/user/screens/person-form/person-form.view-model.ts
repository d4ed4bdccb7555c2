import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { getApiError } from '../../../../core/api-error';
import { useApi } from '../../../../core/api.context';
import type { Role, User, UserCreation } from '../../../../core/api.generated';
import {
  useConfirm,
  useDescribeError,
  useDiscardGuard,
  useIdempotentCreation,
  useInvalidatePlan,
  useToast,
} from '../../../../shared/hooks';
import { createFieldRules } from '../../../../shared/i18n/field-rules';
import { ROLES } from '../../roles';
import { createUser, updateUser } from '../../user.repository';

type PersonValues = Required<Omit<UserCreation, 'id'>>;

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
  const createIdempotently = useIdempotentCreation();
  const [newId] = useState(() => createUuid());
  const rules = createFieldRules(t);
  const form = useForm<PersonValues>({
    // `values` follows a refetch, so that a cached copy never undoes a newer link or edit.
    values: person,
    resetOptions: { keepDirtyValues: true },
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
  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;
  const releaseGuard = useDiscardGuard(hasChanges);

  const saving = useMutation({
    mutationFn: (values: PersonValues) => {
      const fields = {
        ...values,
        linkedPassengerIds:
          values.role === 'family' ? values.linkedPassengerIds : [],
      };
      return person
        ? updateUser(api, person.id, fields)
        : createIdempotently(
            () => createUser(api, { ...fields, id: newId }),
            () => updateUser(api, newId, fields),
          );
    },
    onSettled: invalidatePlan,
  });

  const activation = useMutation({
    mutationFn: (user: User) =>
      updateUser(api, user.id, { active: !user.active }),
    onSuccess: saved =>
      toast.showSuccess(
        t(
          saved.active ? 'user.person.reactivated' : 'user.person.deactivated',
          { name: saved.displayName },
        ),
      ),
    onError: toast.showError,
    onSettled: invalidatePlan,
  });

  const closeForm = (saved: User): void => {
    toast.showSuccess(
      person
        ? t('common.saved')
        : t('user.person.invited', { name: saved.displayName }),
    );
    releaseGuard();
    navigation.goBack();
  };

  const showFieldError = (error: unknown): void => {
    if (isEmailError(error)) {
      form.setError(
        'email',
        { message: describeError(error) },
        { shouldFocus: true },
      );
    }
  };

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
    savePerson: form.handleSubmit(values =>
      saving.mutate(values, { onSuccess: closeForm, onError: showFieldError }),
    ),
    toggleActive: async () => {
      if (person && (!person.active || (await confirmDeactivation(person)))) {
        // An edited form stays open, so that its changes can still be saved.
        activation.mutate(person, {
          onSuccess: hasChanges ? undefined : navigation.goBack,
        });
      }
    },
  };
}
