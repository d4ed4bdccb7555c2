import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../../core/api.context';
import type { Passenger } from '../../../../core/api.generated';
import {
  ActionSheet,
  Avatar,
  IconBadge,
  ListRow,
  Sheet,
  type SheetAction,
} from '../../../../shared/components';
import { unbindNfcUid } from '../../credential.repository';
import { credentialIcons } from '../../credentials';
import { useConfirmedChange } from '../../passenger.mutations';
import { NfcBinding } from './nfc-binding.component';

export function NfcRow({
  passenger,
  hasReader,
}: {
  passenger: Passenger;
  hasReader: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { name, nfcUid } = passenger;
  const [sheet, setSheet] = useState<'menu' | 'binding' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const unbinding = useConfirmedChange({
    confirmation: {
      title: t('passenger.nfc.unbindQuestion', { name }),
      message: t('passenger.nfc.unbindMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    sendRequest: () => unbindNfcUid(api, passenger.id),
    successMessage: t('passenger.nfc.unbound'),
  });
  const rebind: SheetAction = {
    title: t('passenger.nfc.rebind'),
    subtitle: t('passenger.nfc.rebindHint'),
    icon: 'swap-horizontal',
    onPress: () => setSheet('binding'),
  };
  const unbind: SheetAction = {
    title: t('passenger.nfc.unbind'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: unbinding.runAction,
  };
  return (
    <>
      <ListRow
        leading={
          <IconBadge
            icon={credentialIcons.nfc}
            tone={nfcUid ? 'primary' : 'neutral'}
          />
        }
        title={t('common.method.nfc')}
        subtitle={t(
          nfcUid ? 'passenger.nfc.isBound' : 'passenger.nfc.isUnbound',
        )}
        onPress={() => setSheet(nfcUid ? 'menu' : 'binding')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={t('common.method.nfc')}
          subtitle={name}
          actions={hasReader ? [rebind, unbind] : [unbind]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'binding' && (
        <Sheet
          title={t('passenger.nfc.bind')}
          subtitle={name}
          leading={<Avatar name={name} photoUrl={passenger.photoUrl} />}
          onClose={closeSheet}
        >
          <NfcBinding passenger={passenger} onBound={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
