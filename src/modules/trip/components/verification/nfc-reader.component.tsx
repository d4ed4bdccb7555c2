import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NfcAvailability } from '../../../../platform/nfc';
import { usePlatform } from '../../../../platform/platform.context';
import { Card, EmptyState } from '../../../../shared/components';

interface NfcReaderProps {
  availability: NfcAvailability | undefined;
  isActive: boolean;
  /** The next read starts when the promise resolves. */
  onUid: (uid: string) => Promise<void>;
}

export function NfcReader({
  availability,
  isActive,
  onUid,
}: NfcReaderProps): ReactElement {
  const { t } = useTranslation();
  const { nfc } = usePlatform();
  const [interruption, setInterruption] = useState<'cancelled' | 'failed'>();
  const [readCount, setReadCount] = useState(0);
  const isReading = isActive && availability === 'enabled' && !interruption;
  const prompt = t('verification.nfc.prompt');

  // A new handler must not restart the read, which would reopen the iOS system sheet.
  const onUidRef = useRef(onUid);
  useEffect(() => {
    onUidRef.current = onUid;
  }, [onUid]);

  useEffect(() => {
    if (!isReading) {
      return;
    }
    let isCurrent = true;
    nfc.readUid(prompt).then(
      async uid => {
        if (isCurrent && uid === null) {
          setInterruption('cancelled');
        } else if (isCurrent && uid !== null) {
          await onUidRef.current(uid);
          setReadCount(count => count + 1);
        }
      },
      () => isCurrent && setInterruption('failed'),
    );
    return () => {
      isCurrent = false;
      void nfc.cancelRead();
    };
  }, [nfc, isReading, prompt, readCount]);

  if (availability === 'disabled') {
    return (
      <EmptyState
        icon="radio-outline"
        tone="warning"
        title={t('verification.nfc.disabled')}
        action={{
          label: t('common.openSettings'),
          variant: 'tinted',
          onPress: nfc.openSettings,
        }}
      />
    );
  }
  return (
    <Card>
      <EmptyState
        icon="radio-outline"
        tone={interruption ? 'warning' : 'primary'}
        title={t(`verification.nfc.${interruption ?? 'ready'}`)}
        message={prompt}
        action={
          interruption && {
            label: t('verification.nfc.readAgain'),
            variant: 'tinted',
            onPress: () => setInterruption(undefined),
          }
        }
      />
    </Card>
  );
}
