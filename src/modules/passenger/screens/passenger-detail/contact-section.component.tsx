import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getApiError } from '../../../../core/api-error';
import { useApi } from '../../../../core/api.context';
import type { Passenger } from '../../../../core/api.generated';
import {
  AppText,
  Button,
  Chip,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  SectionHeader,
} from '../../../../shared/components';
import { useCallPhone, useToast } from '../../../../shared/hooks';
import { spacing } from '../../../../shared/theme';
import {
  type FamilyContact,
  listFamilyContacts,
} from '../../domain/family-contacts';
import { useConfirmedChange } from '../../passenger.mutations';
import { inviteFamilyMember } from '../../passenger.repository';

export function ContactSection({
  passenger,
  onEdit,
}: {
  passenger: Passenger;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const contacts = listFamilyContacts(passenger);
  return (
    <>
      <SectionHeader title={t('passenger.section.contacts')} />
      <ListGroup>
        {contacts.map((contact, index) => (
          <ContactRow key={index} passenger={passenger} contact={contact} />
        ))}
        {contacts.length === 0 && (
          <ListRow
            icon="person-add"
            title={t('passenger.contact.add')}
            subtitle={t('passenger.contact.addHint')}
            onPress={onEdit}
          />
        )}
      </ListGroup>
    </>
  );
}

interface ContactProps {
  passenger: Passenger;
  contact: FamilyContact;
}

function ContactRow({ passenger, contact }: ContactProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callPhone = useCallPhone();
  const { name, relationship, phone, email, account } = contact;

  return (
    <Column gap="none" style={styles.contact}>
      <ListRow
        title={name}
        subtitle={[relationship, phone, email].filter(Boolean).join('\n')}
        trailing={
          !!phone && (
            <IconButton
              icon="call"
              tone="primary"
              label={t('common.call', { name })}
              onPress={() => callPhone(phone)}
            />
          )
        }
      />
      {account && (
        <Row gap="none" isWrapping style={styles.account}>
          <Chip
            icon="checkmark-circle"
            tone="success"
            label={t('passenger.invitation.hasAccount')}
          />
          <Button
            label={t('passenger.invitation.manage')}
            accessibilityLabel={t('passenger.invitation.manageNamed', { name })}
            variant="text"
            isCompact
            onPress={() =>
              navigation.navigate('PersonForm', { userId: account.id })
            }
          />
        </Row>
      )}
      {!account && !!email && (
        <InvitationButton
          passenger={passenger}
          contact={contact}
          email={email}
        />
      )}
      {!account && !email && (
        <AppText variant="caption" color="textMuted">
          {t('passenger.invitation.needsEmail')}
        </AppText>
      )}
    </Column>
  );
}

function InvitationButton({
  passenger,
  contact: { name, phone },
  email,
}: ContactProps & { email: string }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const invitation = useConfirmedChange({
    confirmation: {
      title: t('passenger.invitation.question', { name }),
      message: t('passenger.invitation.message', {
        email,
        passengerName: passenger.name,
      }),
      confirmLabel: t('passenger.invitation.send'),
    },
    sendRequest: () =>
      inviteFamilyMember(api, passenger.id, {
        email,
        displayName: name,
        phone,
      }),
    successMessage: t('passenger.invitation.done', { name }),
    onError: error =>
      getApiError(error)?.code === 'email_in_use'
        ? toast.showFailure(t('passenger.invitation.emailInUse'))
        : toast.showError(error),
  });
  return (
    <Button
      label={t('passenger.invitation.invite')}
      accessibilityLabel={t('passenger.invitation.inviteNamed', { name })}
      icon="mail"
      variant="tinted"
      isCompact
      isLoading={invitation.isRunning}
      onPress={invitation.runAction}
    />
  );
}

const styles = StyleSheet.create({
  contact: { paddingBottom: spacing.md },
  account: { justifyContent: 'space-between', marginVertical: -spacing.sm },
});
