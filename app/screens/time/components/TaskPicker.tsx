import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Task } from '../../../../domain';
import { Button, Sheet } from '../../../components';
import { FONTS } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { FieldButton } from './FieldButton';

interface TaskPickerProps {
  tasks: Task[];
  taskId: string;
  onPick: (task: Task) => void;
}

/** The system's picker: a drop-down, or on iOS a wheel, which is too tall for the form and opens in a sheet. */
export function TaskPicker({ tasks, taskId, onPick }: TaskPickerProps): ReactElement {
  const { t } = useTranslation();
  const { text, muted, inset } = usePalette();
  const [showsWheel, setShowsWheel] = useState(false);
  const chosen = tasks.find(({ id }) => id === taskId);
  const isWheel = Platform.OS === 'ios';
  const font = { color: text, fontFamily: FONTS.regular, fontSize: 16 };
  const dropDown = {
    ...font,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    marginHorizontal: Platform.OS === 'web' ? 8 : 0,
    borderWidth: 0,
    backgroundColor: inset,
  };

  const picker = (
    <Picker
      testID="task-picker"
      accessibilityLabel={t('time.work.task')}
      mode="dropdown"
      dropdownIconColor={muted}
      selectedValue={chosen?.id ?? ''}
      onValueChange={(id) => tasks.filter((task) => task.id === id).forEach(onPick)}
      style={isWheel ? undefined : dropDown}
      itemStyle={{ ...font, fontSize: 20 }}
    >
      {/* With no matching row, a picker would show its first as if that were chosen. */}
      {[...(chosen ? [] : [{ id: '', name: t('time.work.chooseTask') }]), ...tasks].map(({ id, name }) => (
        <Picker.Item
          key={id}
          value={id}
          label={name}
          style={isWheel ? undefined : { ...font, backgroundColor: inset }}
        />
      ))}
    </Picker>
  );
  if (!isWheel) return picker;
  const close = (): void => setShowsWheel(false);
  return (
    <>
      <FieldButton
        icon="chevron-down"
        testID="entry-task"
        label={t('time.work.task')}
        value={chosen?.name ?? ''}
        placeholder={t('time.work.chooseTask')}
        onPress={() => setShowsWheel(true)}
      />
      <Sheet
        visible={showsWheel}
        title={t('time.work.chooseTask')}
        scroll={false}
        onClose={close}
        footer={<Button testID="task-done" label={t('common.done')} onPress={close} />}
      >
        {picker}
      </Sheet>
    </>
  );
}
