import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../../platform/platform.context';
import {
  IconButton,
  QueryPlaceholder,
  Screen,
  ScrollBody,
  StaleBanner,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import { BoardList } from './board-list.component';
import { useBoardViewModel } from './board.view-model';
import { SetupChecklist } from './setup-checklist.component';

export function BoardScreen(): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const { formatDate } = useFormatter();
  const viewModel = useBoardViewModel();
  const { board, query } = viewModel;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Screen
      title={t('common.tabs.trips')}
      subtitle={formatDate(viewModel.date)}
      hasBackButton={false}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label={t('common.chooseDate')}
            onPress={() => setIsPickerOpen(true)}
          />
          <IconButton
            icon="add"
            label={t('dispatch.form.newTitle')}
            onPress={viewModel.openTripForm}
          />
        </>
      }
    >
      {board?.setup.hasTrip ? (
        <BoardList board={board} viewModel={viewModel} />
      ) : (
        <ScrollBody onRefresh={query.refetch}>
          <StaleBanner query={query} />
          {board ? (
            <SetupChecklist setup={board.setup} />
          ) : (
            <QueryPlaceholder query={query} />
          )}
        </ScrollBody>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={viewModel.date}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={date => {
            setIsPickerOpen(false);
            viewModel.selectDate(date);
          }}
        />
      )}
    </Screen>
  );
}
