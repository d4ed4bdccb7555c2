import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { classifyError } from '../../core/api-error';
import { useFormatter } from './use-formatter.hook';

/** Returns the function that words any thrown value for the user. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  return useCallback(
    error => {
      const classified = classifyError(error);
      if (!('body' in classified)) {
        return t(`errors.${classified.kind}`);
      }
      const { code, limit, names = [] } = classified.body;
      // A newer server may send a code that this version does not know.
      return t([`errors.${code}`, 'errors.unexpected'], {
        limit,
        names: formatList(names),
      });
    },
    [t, formatList],
  );
}
