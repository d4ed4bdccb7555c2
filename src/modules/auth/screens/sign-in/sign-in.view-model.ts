import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createFieldRules } from '../../../../shared/i18n/field-rules';
import { useRequestCode } from '../../auth.mutations';
import { useSession } from '../../session.context';

interface SignInViewModel {
  control: Control<{ email: string }>;
  /** True when a driver signs in again on top of the cached trip. */
  isRenewal: boolean;
  isSending: boolean;
  error: unknown;
  sendCode: () => void;
}

export function useSignInViewModel(): SignInViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const codeRequest = useRequestCode();
  const form = useForm({
    defaultValues: { email: user?.email ?? '' },
    resolver: zodResolver(
      z.object({ email: createFieldRules(t).requiredEmail }),
    ),
  });
  return {
    control: form.control,
    isRenewal: user !== null,
    isSending: codeRequest.isPending,
    error: codeRequest.error,
    sendCode: form.handleSubmit(({ email }) =>
      codeRequest.mutate(email, {
        onSuccess: () => navigation.navigate('CodeEntry', { email }),
      }),
    ),
  };
}
