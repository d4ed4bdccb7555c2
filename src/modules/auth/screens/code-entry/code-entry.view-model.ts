import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiError } from '../../../../core/api-error';
import type { OrganisationChoice } from '../../../../core/api.generated';
import { useDescribeError, useNow, useToast } from '../../../../shared/hooks';
import { useRequestCode, useVerifyCode } from '../../auth.mutations';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

interface CodeEntryViewModel {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  isResending: boolean;
  resendDelaySeconds: number;
  /** Set when the address belongs to several organisations. */
  organisations: OrganisationChoice[] | undefined;
  changeCode: (text: string) => void;
  submitCode: () => void;
  selectOrganisation: (orgId: string) => void;
  closeOrganisations: () => void;
  resendCode: () => void;
}

export function useCodeEntryViewModel(email: string): CodeEntryViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const describeError = useDescribeError();
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();
  const now = useNow(1000);
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(now);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [organisations, setOrganisations] = useState<OrganisationChoice[]>();

  const verifyDigits = (digits: string, orgId?: string): void => {
    setOrganisations(undefined);
    if (digits.length < CODE_LENGTH) {
      setErrorMessage(t('auth.code.incomplete'));
      return;
    }
    verification.mutate(
      { email, code: digits, orgId },
      {
        onError: error => {
          const apiError = getApiError(error);
          if (apiError?.code === 'organisation_required') {
            navigation.navigate('OrganisationCreation', {
              email,
              code: digits,
            });
          } else if (apiError?.code === 'organisation_selection_required') {
            setOrganisations(apiError.organisations);
          } else if (
            apiError?.code === 'rate_limited' &&
            apiError.field === 'code'
          ) {
            setErrorMessage(t('auth.code.exhausted'));
          } else {
            setErrorMessage(describeError(error));
          }
        },
      },
    );
  };

  return {
    code,
    errorMessage,
    organisations,
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    resendDelaySeconds: Math.max(
      0,
      Math.ceil((sentAt + RESEND_DELAY_MS - now) / 1000),
    ),
    changeCode: text => {
      // A pasted code may hold spaces.
      const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      setCode(digits);
      setErrorMessage(undefined);
      if (digits.length === CODE_LENGTH && digits !== code) {
        verifyDigits(digits);
      }
    },
    submitCode: () => verifyDigits(code),
    selectOrganisation: orgId => verifyDigits(code, orgId),
    closeOrganisations: () => setOrganisations(undefined),
    resendCode: () =>
      codeRequest.mutate(email, {
        onError: toast.showError,
        onSuccess: () => {
          setCode('');
          setErrorMessage(undefined);
          setSentAt(now);
          toast.showSuccess(t('auth.code.resent'));
        },
      }),
  };
}
