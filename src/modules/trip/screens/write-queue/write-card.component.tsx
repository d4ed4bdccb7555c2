import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import type { ErrorCode } from '../../../../core/api.generated';
import {
  AppText,
  Banner,
  Button,
  Card,
  Column,
  IconBadge,
  Row,
} from '../../../../shared/components';
import { useConfirm, useFormatter } from '../../../../shared/hooks';
import type { TripWrite } from '../../domain/trip-write';
import { useCoordinatorCall } from '../../hooks/use-coordinator-call.hook';
import { useDescribeWrite } from '../../hooks/use-describe-write.hook';
import {
  refusalAcknowledged,
  startAbandoned,
  startRetried,
} from '../../store/write-queue.slice';

export function WriteCard({ write }: { write: TripWrite }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const describeWrite = useDescribeWrite();
  const { refusalCode } = write;
  return (
    <Card>
      <Row>
        <IconBadge
          icon={refusalCode ? 'alert-circle' : 'time'}
          tone={refusalCode ? 'danger' : 'warning'}
        />
        <Column gap="none" isFlexible>
          <AppText variant="heading">{describeWrite(write)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTime(write.body.at)} ·{' '}
            {t(refusalCode ? 'trip.queue.refused' : 'trip.queue.waiting')}
          </AppText>
        </Column>
      </Row>
      {refusalCode && <Refusal write={write} code={refusalCode} />}
    </Card>
  );
}

function Refusal({
  write,
  code,
}: {
  write: TripWrite;
  code: ErrorCode;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const call = useCoordinatorCall();
  const { clientId } = write.body;
  // Retry succeeds only after the coordinator has assigned the trip to this driver again.
  const isReassigned = code === 'forbidden';
  // The general wording of these codes does not fit a driver's own record.
  const cause =
    code === 'forbidden' ||
    code === 'passengers_on_board' ||
    code === 'trip_already_in_progress'
      ? t(`trip.queue.cause.${code}`)
      : t([`errors.${code}`, 'errors.unexpected']);

  const confirmAbandonment = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('trip.queue.abandon.question', { name: write.tripName }),
      message: t('trip.queue.abandon.message'),
      confirmLabel: t('trip.queue.abandon.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(startAbandoned(clientId));
      navigation.navigate('Today', undefined, { pop: true });
    }
  };

  if (write.kind !== 'start') {
    return (
      <>
        <Banner
          tone="danger"
          title={cause}
          message={t('trip.queue.refusedHint')}
        />
        <Button
          label={t('trip.queue.acknowledge')}
          variant="tinted"
          isCompact
          onPress={() => dispatch(refusalAcknowledged(clientId))}
        />
      </>
    );
  }
  return (
    <>
      <Banner
        tone="danger"
        title={cause}
        message={t(
          isReassigned ? 'trip.queue.reassignedHint' : 'trip.queue.heldHint',
        )}
      />
      {isReassigned && call && <Button {...call} isCompact />}
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="tinted"
        isCompact
        onPress={() => dispatch(startRetried(clientId))}
      />
      <Button
        label={t('trip.queue.abandon.label')}
        variant="dangerText"
        isCompact
        onPress={confirmAbandonment}
      />
    </>
  );
}
