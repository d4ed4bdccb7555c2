import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notice } from '../../core/api.generated';
import { getDateInTimezone } from '../../shared/domain/calendar';
import { getFirstName } from '../../shared/domain/person-name';
import { useFormatter, useTimezone } from '../../shared/hooks';
import { useCurrentUser } from '../auth';
import { describeHandover } from './ride-text';

interface NoticeText {
  title: string;
  body: string;
}

export function useDescribeNotice(): (notice: Notice) => NoticeText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const timezone = useTimezone();
  const centre = useCurrentUser().organisation.name;
  return useCallback(
    notice => {
      const title = t(`family.notice.${getTitleKey(notice)}`, {
        name: getFirstName(notice.passengerName),
        centre,
      });
      const tripDate = formatter.formatDate(
        notice.tripDate ?? getDateInTimezone(notice.at, timezone),
      );
      const detail = describeDetail(notice, tripDate, t);
      const body = [formatter.formatTime(notice.at), detail]
        .filter(Boolean)
        .join(' · ');
      return { title, body };
    },
    [t, formatter, timezone, centre],
  );
}

function getTitleKey({ kind, tripType, dropoffPlace = 'other' }: Notice) {
  switch (kind) {
    case 'droppedOff':
      return `${kind}.${dropoffPlace}` as const;
    case 'pickedUp':
    case 'stopNext':
    case 'tripCancelled':
      return `${kind}.${tripType}` as const;
    default:
      return kind;
  }
}

function describeDetail(
  notice: Notice,
  tripDate: string,
  t: TFunction,
): string {
  switch (notice.kind) {
    case 'droppedOff':
      return describeHandover(notice, t);
    case 'nobodyHome':
      return t('family.notice.stayedWithDriver');
    case 'runningLate':
      return t('family.notice.delay', { minutes: notice.delayMinutes });
    case 'tripCancelled':
      return tripDate;
    case 'pickedUp':
    case 'absent':
      return t(`family.ride.${notice.tripType}`);
    default:
      return '';
  }
}
