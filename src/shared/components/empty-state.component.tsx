import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import { AppText } from './app-text.component';
import { Button, type ButtonProps } from './button.component';
import { IconBadge } from './icon-badge.component';
import type { IconName } from './icon.component';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={80} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {!!message && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && (
        <Button variant="text" isCompact {...secondaryAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  action: { alignSelf: 'stretch', marginTop: spacing.sm },
});
