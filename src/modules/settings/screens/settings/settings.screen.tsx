import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  ListGroup,
  ListRow,
  OptionRow,
  Screen,
  ScrollBody,
  SectionHeader,
} from '../../../../shared/components';
import { NoticeSettingsSection } from '../../components/notice-settings.component';
import type { LanguagePreference } from '../../store/preferences.slice';
import { useSettingsViewModel } from './settings.view-model';

const LANGUAGE_PREFERENCES: LanguagePreference[] = ['device', 'en', 'es'];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewModel = useSettingsViewModel();
  const { user } = viewModel;
  return (
    <Screen
      title={t('common.tabs.settings')}
      subtitle={user.organisation.name}
      hasBackButton={user.role === 'driver'}
    >
      <ScrollBody>
        <ListGroup>
          <ListRow
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={`${t(`common.role.${user.role}`)}\n${user.email}`}
          />
        </ListGroup>

        {user.role === 'coordinator' && (
          <>
            <SectionHeader title={t('settings.centre.title')} />
            <ListGroup>
              <ListRow
                icon="people-outline"
                title={t('settings.centre.people')}
                subtitle={t('settings.centre.peopleHint')}
                onPress={() => navigation.navigate('People')}
              />
              <ListRow
                icon="business-outline"
                title={t('settings.centre.organisation')}
                subtitle={t('settings.centre.organisationHint')}
                onPress={() => navigation.navigate('Organisation')}
              />
              <ListRow
                icon="location-outline"
                title={t('settings.centre.addresses')}
                subtitle={t('settings.centre.addressesHint')}
                onPress={() => navigation.navigate('AddressImport')}
              />
            </ListGroup>
          </>
        )}

        {user.role !== 'driver' && (
          <NoticeSettingsSection
            role={user.role}
            settings={viewModel.noticeSettings}
            onChange={viewModel.changeNoticeSettings}
          />
        )}

        <SectionHeader title={t('settings.language.title')} />
        <ListGroup>
          {LANGUAGE_PREFERENCES.map(language => (
            <OptionRow
              key={language}
              role="radio"
              title={t(`settings.language.${language}`)}
              isSelected={language === viewModel.language}
              onPress={() => viewModel.selectLanguage(language)}
            />
          ))}
        </ListGroup>

        <SectionHeader title={t('settings.account')} />
        <ListGroup>
          <ListRow
            icon="log-out-outline"
            title={t('settings.signOut.label')}
            trailing={null}
            onPress={viewModel.confirmSignOut}
          />
          <ListRow
            icon="trash-outline"
            color="danger"
            title={t('settings.deleteAccount.label')}
            trailing={null}
            onPress={viewModel.confirmAccountDeletion}
          />
        </ListGroup>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('settings.version', { version: viewModel.appVersion })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
