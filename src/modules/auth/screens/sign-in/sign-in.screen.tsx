import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Column,
  ErrorBanner,
  FormTextField,
  Logo,
  Screen,
  ScrollBody,
} from '../../../../shared/components';
import { spacing } from '../../../../shared/theme';
import { useSignInViewModel } from './sign-in.view-model';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, isRenewal, isSending, error, sendCode } =
    useSignInViewModel();
  return (
    <Screen title={isRenewal ? t('auth.signIn.renewalTitle') : undefined}>
      <ScrollBody contentStyle={styles.content}>
        <Column style={styles.brand}>
          <Logo size={104} />
          <AppText role="heading" variant="display">
            {t('common.appName')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('auth.signIn.tagline')}
          </AppText>
        </Column>
        <FormTextField
          control={control}
          name="email"
          label={t('auth.signIn.email')}
          placeholder={t('auth.signIn.emailPlaceholder')}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={sendCode}
        />
        <ErrorBanner error={error} />
        <Button
          label={t('auth.signIn.send')}
          icon="arrow-forward"
          isLoading={isSending}
          onPress={sendCode}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('auth.signIn.hint')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', padding: spacing.xxl },
  brand: { alignItems: 'center', marginBottom: spacing.xxl },
});
