import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  NoticeKind,
  NoticeSettings,
  Role,
} from '../../../core/api.generated';
import {
  ListGroup,
  SectionHeader,
  SwitchRow,
} from '../../../shared/components';

const NOTICE_KINDS: NoticeKind[] = [
  'pickedUp',
  'droppedOff',
  'absent',
  'nobodyHome',
  'tripCancelled',
  'stopNext',
  'runningLate',
];

interface NoticeSettingsSectionProps {
  role: Exclude<Role, 'driver'>;
  settings: NoticeSettings;
  onChange: (settings: NoticeSettings) => void;
}

export function NoticeSettingsSection({
  role,
  settings,
  onChange,
}: NoticeSettingsSectionProps): ReactElement {
  const { t } = useTranslation();
  const setKindEnabled = (kind: NoticeKind, isEnabled: boolean): void => {
    const otherKinds = settings.disabledKinds.filter(
      disabledKind => disabledKind !== kind,
    );
    onChange({
      ...settings,
      disabledKinds: isEnabled ? otherKinds : [...otherKinds, kind],
    });
  };
  return (
    <>
      <SectionHeader title={t('settings.notices.title')} />
      <ListGroup>
        <SwitchRow
          icon="mail-outline"
          title={t(`settings.notices.email.${role}`)}
          subtitle={t(`settings.notices.emailHint.${role}`)}
          isOn={settings.emailEnabled}
          onChange={emailEnabled => onChange({ ...settings, emailEnabled })}
        />
      </ListGroup>
      {role === 'family' && (
        <ListGroup>
          {NOTICE_KINDS.map(kind => (
            <SwitchRow
              key={kind}
              title={t(`settings.notices.kind.${kind}`)}
              isOn={!settings.disabledKinds.includes(kind)}
              onChange={isOn => setKindEnabled(kind, isOn)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
