import type { ReactElement, ReactNode } from 'react';
import { AppText } from './app-text.component';
import { Column } from './layout.component';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Already translated. */
  error?: string;
}

/** The label above a control, and the error or hint under it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {!!error && (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
