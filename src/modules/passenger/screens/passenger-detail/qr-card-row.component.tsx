import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useApi } from '../../../../core/api.context';
import type { Passenger } from '../../../../core/api.generated';
import {
  AppText,
  Avatar,
  Button,
  IconBadge,
  ListRow,
  Sheet,
} from '../../../../shared/components';
import {
  createUseStyles,
  radii,
  spacing,
  useColors,
} from '../../../../shared/theme';
import { replaceQrToken } from '../../credential.repository';
import { credentialIcons } from '../../credentials';
import { useConfirmedChange } from '../../passenger.mutations';
import { useShareCards } from '../../use-share-cards.hook';

const QR_SIZE = 180;

/** With `isNew`, the card's sheet is open from the start. */
export function QrCardRow({
  passenger,
  isNew,
}: {
  passenger: Passenger;
  isNew: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const { name } = passenger;
  const [sheet, setSheet] = useState<'added' | 'card' | null>(
    isNew ? 'added' : null,
  );
  const { shareCards, isSharing } = useShareCards();
  const replacement = useConfirmedChange({
    confirmation: {
      title: t('passenger.card.replaceQuestion', { name }),
      message: t('passenger.card.replaceMessage'),
      confirmLabel: t('passenger.card.replaceConfirm'),
      isDestructive: true,
    },
    sendRequest: () => replaceQrToken(api, passenger.id),
    successMessage: t('passenger.card.replaced'),
  });

  const addAnotherPassenger = (): void => {
    setSheet(null);
    navigation.dispatch(StackActions.replace('PassengerForm'));
  };

  return (
    <>
      <ListRow
        leading={<IconBadge icon={credentialIcons.qr} />}
        title={t('passenger.card.title')}
        subtitle={t('passenger.card.hint')}
        onPress={() => setSheet('card')}
      />
      {sheet && (
        <Sheet
          title={name}
          subtitle={t(
            sheet === 'added' ? 'passenger.card.added' : 'passenger.card.title',
          )}
          leading={<Avatar name={name} photoUrl={passenger.photoUrl} />}
          onClose={() => setSheet(null)}
        >
          <PassengerQrCode passenger={passenger} />
          <AppText color="textSecondary" isCentered>
            {t('passenger.card.explanation')}
          </AppText>
          <Button
            label={t('passenger.card.share')}
            icon="print"
            isLoading={isSharing}
            isDisabled={replacement.isRunning}
            onPress={() => shareCards([passenger])}
          />
          {sheet === 'added' ? (
            <Button
              label={t('passenger.card.addAnother')}
              variant="outline"
              onPress={addAnotherPassenger}
            />
          ) : (
            <Button
              label={t('passenger.card.replace')}
              variant="dangerText"
              isLoading={replacement.isRunning}
              onPress={replacement.runAction}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

function PassengerQrCode({
  passenger,
}: {
  passenger: Passenger;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('passenger.card.qrCodeOf', { name: passenger.name })}
      style={styles.quietZone}
    >
      <QRCode
        value={passenger.qrToken}
        size={QR_SIZE}
        color={colors.qrModule}
        backgroundColor={colors.qrGround}
      />
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xxl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.qrGround,
  },
}));
