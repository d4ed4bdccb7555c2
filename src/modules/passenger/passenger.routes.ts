import type { StackScreens } from '../../navigation/route-params';
import { CardPrintingScreen } from './screens/card-printing/card-printing.screen';
import { FaceEnrolmentScreen } from './screens/face-enrolment/face-enrolment.screen';
import { PassengerDetailScreen } from './screens/passenger-detail/passenger-detail.screen';
import { PassengerFormScreen } from './screens/passenger-form/passenger-form.screen';
import { PassengerImportScreen } from './screens/passenger-import/passenger-import.screen';

export type PassengerParamList = {
  /** `isNew` opens the screen with the QR card in front. */
  PassengerDetail: { passengerId: string; isNew?: boolean };
  /** Without `passengerId`, it creates a passenger. */
  PassengerForm: { passengerId?: string } | undefined;
  PassengerImport: undefined;
  CardPrinting: undefined;
  FaceEnrolment: { passengerId: string };
};

export const passengerScreens: StackScreens<PassengerParamList> = {
  PassengerDetail: PassengerDetailScreen,
  PassengerForm: PassengerFormScreen,
  PassengerImport: PassengerImportScreen,
  CardPrinting: CardPrintingScreen,
  FaceEnrolment: FaceEnrolmentScreen,
};
