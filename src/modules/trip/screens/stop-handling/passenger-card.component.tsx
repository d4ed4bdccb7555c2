import type { ReactElement } from 'react';
import { Banner, Button, Card, Row } from '../../../../shared/components';
import { isFinalForAction } from '../../../../shared/domain/stop-progress';
import { useDescribeRecord } from '../../../../shared/hooks';
import { createUseStyles } from '../../../../shared/theme';
import { PassengerProfile } from '../../components/passenger-profile.component';
import {
  type StopPassengerProps,
  usePassengerButtons,
} from './use-passenger-buttons.hook';

export function PassengerCard(props: StopPassengerProps): ReactElement {
  const { trip, stop, passenger } = props;
  const styles = useStyles();
  const { describeLastEvent } = useDescribeRecord();
  const buttons = usePassengerButtons(props);
  const { status } = passenger.record;
  const isDone = isFinalForAction(status, stop.action);

  return (
    <Card style={isDone && status !== 'Absent' && styles.done}>
      <PassengerProfile
        trip={trip}
        passenger={passenger}
        caption={describeLastEvent(passenger.record)}
        hasStatus
        hasCareDetails={!isDone}
      />
      {!isDone && !!passenger.driverNote && (
        <Banner message={passenger.driverNote} />
      )}
      {buttons.length > 0 && (
        <Row gap="sm" isWrapping>
          {buttons.map(button => (
            <Button
              key={button.label}
              {...button}
              accessibilityLabel={`${button.label}: ${passenger.name}`}
              isCompact
              style={styles.button}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
  done: { borderColor: colors.successBorder },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
