import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../../../navigation/route-params';
import {
  ActionSheet,
  AppText,
  Button,
  Column,
  IconBadge,
  Screen,
  ScrollBody,
  TextField,
} from '../../../../shared/components';
import { spacing, typography } from '../../../../shared/theme';
import { useCodeEntryViewModel } from './code-entry.view-model';

export function CodeEntryScreen({
  route,
}: ScreenProps<'CodeEntry'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const viewModel = useCodeEntryViewModel(email);
  const { resendDelaySeconds, organisations } = viewModel;
  return (
    <Screen
      title={t('auth.code.title')}
      footer={
        <Button
          label={t('auth.code.submit')}
          isLoading={viewModel.isVerifying}
          onPress={viewModel.submitCode}
        />
      }
    >
      <ScrollBody contentStyle={styles.content}>
        <Column gap="sm" style={styles.introduction}>
          <IconBadge icon="mail-open" size={72} />
          <AppText role="heading" variant="title" isCentered>
            {t('auth.code.heading')}
          </AppText>
          <AppText color="textSecondary" isCentered style={styles.recipient}>
            {' '}
            {t('auth.code.sentTo', { email })}
          </AppText>
        </Column>
        <TextField
          label={t('auth.code.label')}
          value={viewModel.code}
          error={viewModel.errorMessage}
          onChangeText={viewModel.changeCode}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          maxFontSizeMultiplier={1.3}
          style={styles.code}
        />
        <Button
          variant="text"
          isCompact
          label={
            resendDelaySeconds > 0
              ? t('auth.code.resendIn', { seconds: resendDelaySeconds })
              : t('auth.code.resend')
          }
          isDisabled={resendDelaySeconds > 0}
          isLoading={viewModel.isResending}
          onPress={viewModel.resendCode}
        />
      </ScrollBody>
      {organisations && (
        <ActionSheet
          title={t('auth.code.chooseOrganisation')}
          onClose={viewModel.closeOrganisations}
          actions={organisations.map(({ id, name, role }) => ({
            title: name,
            subtitle: t(`common.role.${role}`),
            icon: 'business-outline',
            onPress: () => viewModel.selectOrganisation(id),
          }))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xxl },
  introduction: { alignItems: 'center', marginBottom: spacing.sm },
  // A long address wraps instead of overflowing the screen.
  recipient: { alignSelf: 'stretch' },
  code: {
    fontSize: typography.display.fontSize,
    fontWeight: '800',
    letterSpacing: 10,
    textAlign: 'center',
  },
});
