import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, placeholder, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const label = placeholder ?? t('common.actions.search');

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value ? (
          <IconButton
            icon={X}
            variant="plain"
            label={t('common.actions.clear')}
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}
