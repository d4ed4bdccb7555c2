import type { ReactElement } from 'react';
import { AppText } from './app-text.component';
import { Column } from './layout.component';
import { ProgressBar } from './progress-bar.component';

/** Replaces a footer's buttons during an import. `fraction` is from 0 to 1. */
export function UploadProgress({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  return (
    <Column>
      <AppText variant="bodyStrong" aria-live="polite" isCentered>
        {label}
      </AppText>
      <ProgressBar fraction={fraction} label={label} />
    </Column>
  );
}
