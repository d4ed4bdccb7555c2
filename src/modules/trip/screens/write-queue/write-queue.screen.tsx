import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  CardList,
  EmptyState,
  Screen,
} from '../../../../shared/components';
import { useAppSelector } from '../../../../store/hooks';
import { useSession } from '../../../auth';
import { findNextWrite } from '../../domain/trip-write';
import { useDriverServices } from '../../driver.context';
import {
  selectQueuedWrites,
  selectRefusedWrites,
} from '../../store/trip.selectors';
import { WriteCard } from './write-card.component';

export function WriteQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAuthenticated } = useSession();
  const { retrySending } = useDriverServices();
  const queuedWrites = useAppSelector(selectQueuedWrites);
  const refusedWrites = useAppSelector(selectRefusedWrites);

  const footer = isAuthenticated ? (
    findNextWrite(queuedWrites) && (
      <Button
        label={t('trip.queue.sendNow')}
        icon="cloud-upload-outline"
        onPress={retrySending}
      />
    )
  ) : (
    <Button
      label={t('trip.queue.signInAgain')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );

  return (
    <Screen title={t('trip.queue.title')} footer={footer}>
      <CardList
        layout="separate"
        items={[...refusedWrites, ...queuedWrites]}
        getKey={write => write.body.clientId}
        renderItem={write => <WriteCard write={write} />}
        header={
          queuedWrites.length > 0 && (
            <AppText color="textSecondary">{t('trip.queue.hint')}</AppText>
          )
        }
        placeholder={
          <EmptyState
            icon="cloud-done"
            tone="success"
            title={t('trip.queue.empty')}
            message={t('trip.queue.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
