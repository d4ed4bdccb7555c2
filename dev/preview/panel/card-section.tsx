import type { ReactElement } from 'react';
import type { TripPassenger } from '../../../src/core/api.generated';
import type { DeviceController } from '../../stand-ins/device-controller';

/** About a third of a second in front of the camera. */
const FRAME_COUNT = 10;

type Card = Pick<TripPassenger, 'id' | 'name' | 'qrToken' | 'nfcUid'>;

const spareCard: Card = {
  id: 'spare',
  name: 'Spare card',
  qrToken: 'not-a-passenger',
  nfcUid: '04FFEEDDCCBB80',
};

interface CardSectionProps {
  controller: DeviceController;
  passengers: Card[];
}

export function CardSection(props: CardSectionProps): ReactElement {
  const { controller, passengers } = props;
  const { isScanning, isReadingNfc } = controller.getState();

  function presentCard({ qrToken, nfcUid }: Card): void {
    if (isScanning && qrToken) {
      controller.sendInput({
        type: 'qrCard',
        payload: qrToken,
        frameCount: FRAME_COUNT,
      });
    } else if (nfcUid) {
      controller.sendInput({ type: 'nfcCard', uid: nfcUid });
    }
  }

  return (
    <section>
      <h2>Hold up a card</h2>
      {!isScanning && !isReadingNfc && (
        <p className="hint">Start a QR or NFC scan in the app first.</p>
      )}
      <div className="row">
        {[...passengers, spareCard].map(card => (
          <button
            key={card.id}
            disabled={!isScanning && !(isReadingNfc && card.nfcUid)}
            onClick={() => presentCard(card)}
          >
            {card.name}
          </button>
        ))}
      </div>
    </section>
  );
}
