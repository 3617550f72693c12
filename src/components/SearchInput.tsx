import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  testID: string;
}

export function SearchInput({ label, ...props }: SearchInputProps) {
  const { t } = useTranslation();

  return (
    <InputBox
      {...props}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      numberOfLines={1}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      prefix={<Icon icon={Search} size={18} />}
      suffix={
        props.value !== '' && (
          <IconButton
            icon={X}
            label={t('search.clear')}
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Overlaps the border, so that the box keeps its height when the button appears.
  clearButton: { marginVertical: -1 },
});
