import type { ReactElement, ReactNode } from 'react';
import type { TripPassenger } from '../../../core/api.generated';
import { Avatar, Sheet } from '../../../shared/components';

interface PassengerSheetProps {
  passenger: TripPassenger;
  subtitle: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that is headed by a passenger's photo and name. */
export function PassengerSheet({
  passenger: { name, photoUrl },
  ...sheetProps
}: PassengerSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      title={name}
      leading={<Avatar name={name} photoUrl={photoUrl} size={60} />}
    />
  );
}
