import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../../../core/api.generated';
import { ListGroup, SectionHeader } from '../../../../shared/components';
import { useNfcAvailability } from '../../../../shared/hooks';
import { FaceRow } from './face-row.component';
import { NfcRow } from './nfc-row.component';
import { QrCardRow } from './qr-card-row.component';

export function CredentialSection({
  passenger,
  isNew,
}: {
  passenger: Passenger;
  isNew: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const nfcAvailability = useNfcAvailability();
  const hasNfcReader =
    nfcAvailability === 'enabled' || nfcAvailability === 'disabled';
  return (
    <>
      <SectionHeader title={t('passenger.section.credentials')} />
      <ListGroup>
        <QrCardRow passenger={passenger} isNew={isNew} />
        {/* Unbinding a lost card needs no reader. */}
        {(hasNfcReader || !!passenger.nfcUid) && (
          <NfcRow passenger={passenger} hasReader={hasNfcReader} />
        )}
        <FaceRow passenger={passenger} />
      </ListGroup>
    </>
  );
}
