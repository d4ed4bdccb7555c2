import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type Confirm, type Confirmation, ConfirmContext } from '../hooks';
import { AppText } from './app-text.component';
import { Button } from './button.component';
import { Sheet } from './sheet.component';

interface OpenConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(
    null,
  );
  const confirm = useCallback<Confirm>(
    request => new Promise(resolve => setConfirmation({ ...request, resolve })),
    [],
  );
  const submitAnswer = (isConfirmed: boolean): void => {
    setConfirmation(null);
    confirmation?.resolve(isConfirmed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {confirmation && (
        <Sheet title={confirmation.title} onClose={() => submitAnswer(false)}>
          {!!confirmation.message && (
            <AppText color="textSecondary">{confirmation.message}</AppText>
          )}
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={() => submitAnswer(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
