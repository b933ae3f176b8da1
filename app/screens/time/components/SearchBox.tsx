import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { LIMITS } from '../../../../domain';
import { Icon, IconButton } from '../../../components';
import { FONTS } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  testID: string;
}

export function SearchBox({ label, value, onChange, ...input }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="flex-row items-center rounded-xl bg-grey-tint pl-3">
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={LIMITS.titleLength}
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChange}
        className="min-h-12 min-w-0 flex-1 px-2 web:outline-none"
        style={{ fontFamily: FONTS.regular, fontSize: 16, color: palette.text }}
        {...input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" variant="plain" label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
