import { useTranslation } from 'react-i18next';
import type { Passenger } from '../../core/api.generated';
import { useShareDownload } from '../../shared/hooks';
import { downloadCards } from './credential.repository';

interface CardSharing {
  shareCards: (passengers: Passenger[]) => void;
  isSharing: boolean;
}

export function useShareCards(): CardSharing {
  const { t } = useTranslation();
  const { shareDownload, isSharing } = useShareDownload();
  return {
    isSharing,
    shareCards: passengers =>
      shareDownload({
        download: api =>
          downloadCards(
            api,
            passengers.map(passenger => passenger.id),
          ),
        title: t('passenger.card.fileTitle', {
          count: passengers.length,
          name: passengers[0]?.name,
        }),
        extension: 'pdf',
        passengers,
      }),
  };
}
