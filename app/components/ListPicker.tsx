import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';
import { matcherFor, searchable } from '../../domain';
import { EmptyState } from './EmptyState';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Rows';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

const SEARCH_FROM = 9;

interface Choice {
  id: string;
  name: string;
}

interface ListPickerProps extends FieldProps {
  choices: readonly Choice[];
  value: string | undefined;
  onChange: (id: string) => void;
  placeholder: string;
  testID?: string;
}

function ChoiceList({
  choices,
  value,
  onChange,
}: Pick<ListPickerProps, 'choices' | 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = matcherFor(search);
  const found = choices.filter(({ name }) => matches(searchable(name))).sort((a, b) => a.name.localeCompare(b.name));
  return (
    <View className="shrink pb-4">
      {choices.length >= SEARCH_FROM && (
        <TextField label={t('common.search')} value={search} onChangeText={setSearch} className="px-4 pb-2" />
      )}
      <FlatList
        data={found}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="search-outline" title={t('common.nothingFound')} />}
        renderItem={({ item: { id, name } }) => (
          <Row
            title={name}
            onPress={() => onChange(id)}
            trailing={id === value ? <Icon name="checkmark" color="blue" /> : <View />}
          />
        )}
      />
    </View>
  );
}

/** A field that opens a list of names, with a search once the list is long. */
export function ListPicker({ choices, value, onChange, placeholder, testID, ...field }: ListPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find(({ id }) => id === value)?.name;
  return (
    <>
      <Field {...field}>
        <Touchable
          aria-label={`${field.label}: ${chosen ?? placeholder}`}
          testID={testID}
          onPress={() => (Keyboard.dismiss(), setIsOpen(true))}
          className="flex-1 flex-row items-center gap-2 px-3 py-3"
        >
          <Text color={chosen ? 'text' : 'muted'} className="flex-1">
            {chosen ?? placeholder}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Touchable>
      </Field>
      <Sheet visible={isOpen} title={field.label} scroll={false} onClose={() => setIsOpen(false)}>
        <ChoiceList choices={choices} value={value} onChange={(id) => (setIsOpen(false), onChange(id))} />
      </Sheet>
    </>
  );
}
