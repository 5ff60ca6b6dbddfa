import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space } from '@/theme/tokens';
import { textGrowth } from '@/theme/type';
import { fieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, focused && fieldStyles.focused, styles.pill]}>
      <Icon name="search-outline" size={20} tone="muted" />
      <TextInput
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        maxFontSizeMultiplier={textGrowth.mostInFields}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={fieldStyles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingLeft: space.md, borderRadius: radius.pill },
});
