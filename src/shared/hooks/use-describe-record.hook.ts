import { useTranslation } from 'react-i18next';
import type { PassengerTripStatus } from '../../core/api.generated';
import { useFormatter } from './use-formatter.hook';

interface RecordDescriptions {
  /** The latest event: "8:16 · QR code". Empty for a Pending passenger. */
  describeLastEvent: (record: PassengerTripStatus) => string;
  /** The whole ride: "8:16 → 8:52". */
  describeRide: (record: PassengerTripStatus) => string;
}

const joinParts = (parts: (string | undefined)[], separator = ' · '): string =>
  parts.filter(Boolean).join(separator);

export function useDescribeRecord(): RecordDescriptions {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatTime = (instant?: string): string | undefined =>
    instant && formatter.formatTime(instant);

  const describeException = (
    record: PassengerTripStatus,
  ): string | undefined => {
    if (record.status === 'Absent') {
      const reason =
        record.absentNote ??
        t(`common.absenceReason.${record.absentReason ?? 'other'}`);
      return joinParts([reason, formatTime(record.absentAt)]);
    }
    if (record.status === 'PickedUp' && record.handoverFailedAt) {
      return joinParts([
        t('common.nobodyHome'),
        formatTime(record.handoverFailedAt),
      ]);
    }
    return undefined;
  };

  const describeDropoff = (record: PassengerTripStatus): string =>
    joinParts([
      record.dropoffLocation,
      record.handoverFailedAt && record.dropoffPlace === 'centre'
        ? t('common.ride.backAtCentre')
        : undefined,
      record.receivedBy &&
        t('common.ride.receivedBy', { name: record.receivedBy }),
    ]);

  return {
    describeLastEvent: record => {
      const method = record.dropoffMethod ?? record.pickupMethod;
      return (
        describeException(record) ??
        joinParts([
          formatTime(record.dropoffAt ?? record.pickupAt),
          method && t(`common.method.${method}`),
          describeDropoff(record),
        ])
      );
    },
    describeRide: record =>
      describeException(record) ??
      joinParts([
        joinParts(
          [formatTime(record.pickupAt), formatTime(record.dropoffAt)],
          ' → ',
        ),
        describeDropoff(record),
      ]),
  };
}
