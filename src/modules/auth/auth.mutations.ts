import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../core/api.context';
import type { CodeVerification } from '../../core/api.generated';
import { useLanguage } from '../../shared/hooks';
import { requestCode, verifyCode } from './auth.repository';
import { useSession } from './session.context';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: email => requestCode(api, { email, language }),
  });
}

/** Success signs the user in, which replaces the sign-in screens. */
export function useVerifyCode(): UseMutationResult<
  void,
  Error,
  CodeVerification
> {
  const api = useApi();
  const language = useLanguage();
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async verification => {
      const { token } = await verifyCode(api, { ...verification, language });
      await signIn(token);
    },
  });
}
