import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, OptionRow, TextField } from '../../../shared/components';
import { useDialogDiscardGuard } from '../../../shared/hooks';

/** An event can carry two reasons, which together stay within the API's limit. */
export const MAX_REASON_LENGTH = 500;

interface ReasonFormProps<Reason> {
  /** The form adds "Other", which asks for text. */
  choices: { value: Reason; label: string }[];
  submitLabel: string;
  /** `text` is the chosen label, or what the driver typed for "Other". */
  onSubmit: (reason: Reason | 'other', text: string) => void;
}

export function ReasonForm<Reason extends string>({
  choices,
  submitLabel,
  onSubmit,
}: ReasonFormProps<Reason>): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState<Reason | 'other'>();
  const [typedText, setTypedText] = useState('');
  useDialogDiscardGuard(reason === 'other' && typedText.trim() !== '');
  const text =
    reason === 'other'
      ? typedText.trim()
      : choices.find(({ value }) => value === reason)?.label;
  const otherChoice = {
    value: 'other' as const,
    label: t('common.absenceReason.other'),
  };
  const missingHint = t(
    reason ? 'verification.reason.type' : 'verification.reason.choose',
  );
  return (
    <>
      <View role="radiogroup">
        {[...choices, otherChoice].map(({ value, label }) => (
          <OptionRow
            key={value}
            role="radio"
            title={label}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      {reason === 'other' && (
        <TextField
          label={t('verification.reason.label')}
          autoFocus
          maxLength={MAX_REASON_LENGTH}
          value={typedText}
          onChangeText={setTypedText}
        />
      )}
      <Button
        label={submitLabel}
        disabledReason={text ? undefined : missingHint}
        onPress={() => reason && text && onSubmit(reason, text)}
      />
    </>
  );
}
