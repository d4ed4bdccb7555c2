import type { TFunction } from 'i18next';
import { z } from 'zod';

/** The API's length limits. */
export const maxLengths = {
  name: 200,
  address: 500,
  text: 2000,
  phone: 40,
  email: 254,
};

interface FieldRules {
  requiredName: z.ZodString;
  optionalName: z.ZodString;
  requiredText: z.ZodString;
  optionalText: z.ZodString;
  requiredEmail: z.ZodString;
  optionalEmail: z.ZodString;
  optionalPhone: z.ZodString;
}

/** The rules that forms share, with messages in the user's language. Each trims its value. */
export function createFieldRules(t: TFunction): FieldRules {
  const limitLength = (limit: number): z.ZodString =>
    z.string().trim().max(limit, t('common.validation.tooLong', { limit }));
  const requiredMessage = t('common.validation.required');
  const optionalEmail = limitLength(maxLengths.email).regex(
    /^([^\s@]+@[^\s@]+\.[^\s@]+)?$/,
    t('common.validation.email'),
  );
  return {
    requiredName: limitLength(maxLengths.name).min(1, requiredMessage),
    optionalName: limitLength(maxLengths.name),
    requiredText: limitLength(maxLengths.text).min(1, requiredMessage),
    optionalText: limitLength(maxLengths.text),
    requiredEmail: optionalEmail.min(1, t('common.validation.email')),
    optionalEmail,
    optionalPhone: limitLength(maxLengths.phone).regex(
      /^([+(]*\d[\d\s().\-/]*)?$/,
      t('common.validation.phone'),
    ),
  };
}
