import type { ReactElement } from 'react';
import type { TripPassenger } from '../../../../core/api.generated';
import {
  AppText,
  Avatar,
  Card,
  Column,
  Row,
  StatusChip,
} from '../../../../shared/components';
import type { StopAction } from '../../../../shared/domain/stop-progress';
import { createUseStyles } from '../../../../shared/theme';
import { RESULTING_STATUSES } from '../../domain/verification';

/** The answer to a check that passed: who it was, for the driver to compare, and their new status. */
export function Acceptance({
  passenger,
  action,
}: {
  passenger: TripPassenger;
  action: StopAction;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row>
        <Avatar name={passenger.name} photoUrl={passenger.photoUrl} size={80} />
        <Column gap="xs" isFlexible>
          <AppText variant="heading">{passenger.name}</AppText>
          <Row>
            <StatusChip status={RESULTING_STATUSES[action]} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
  card: { borderColor: colors.success, borderWidth: 2 },
}));
