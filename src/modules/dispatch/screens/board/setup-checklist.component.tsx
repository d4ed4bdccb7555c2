import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SetupProgress } from '../../../../core/api.generated';
import {
  AppText,
  Button,
  Column,
  ListGroup,
  ListRow,
  Marker,
  ProgressBar,
} from '../../../../shared/components';
import { spacing } from '../../../../shared/theme';

const STEPS: (keyof SetupProgress)[] = [
  'hasCentre',
  'hasDriver',
  'hasPassenger',
  'hasRoute',
  'hasTrip',
];

export function SetupChecklist({
  setup,
}: {
  setup: SetupProgress;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextStep = STEPS.find(step => !setup[step]);
  const doneCount = STEPS.filter(step => setup[step]).length;
  const progress = t('dispatch.setup.progress', {
    doneCount,
    total: STEPS.length,
  });
  const openStep: Record<keyof SetupProgress, () => void> = {
    hasCentre: () => navigation.navigate('Organisation'),
    hasDriver: () => navigation.navigate('PersonForm', { role: 'driver' }),
    hasPassenger: () => navigation.navigate('PassengerForm'),
    hasRoute: () => navigation.navigate('RouteEditor'),
    hasTrip: () => navigation.navigate('TripForm'),
  };
  return (
    <>
      <Column gap="sm" style={styles.heading}>
        <AppText role="heading" variant="title">
          {t('dispatch.setup.title')}
        </AppText>
        <AppText color="textSecondary">{progress}</AppText>
        <ProgressBar fraction={doneCount / STEPS.length} label={progress} />
      </Column>
      <ListGroup>
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            title={t(`dispatch.setup.${step}.title`)}
            subtitle={t(
              setup[step] ? 'common.done' : `dispatch.setup.${step}.hint`,
            )}
            color={setup[step] ? 'textSecondary' : undefined}
            leading={
              setup[step] ? (
                <Marker content="checkmark" color="success" />
              ) : (
                <Marker
                  content={index + 1}
                  color={step === nextStep ? 'primary' : 'textMuted'}
                />
              )
            }
            onPress={openStep[step]}
          />
        ))}
      </ListGroup>
      {nextStep && (
        <Button
          label={t('dispatch.setup.continue')}
          icon="arrow-forward"
          onPress={openStep[nextStep]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.xs } });
