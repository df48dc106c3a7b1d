import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextBox } from './TextBox';
import { AppIcon } from '../common/AppIcon';
import { RoundButton } from '../common/RoundButton';

type SearchBoxProps = {
  label: string;
  clearLabel: string;
  query: string;
  onChange: (query: string) => void;
};

export function SearchBox({ label, clearLabel, query, onChange }: SearchBoxProps): ReactElement {
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      returnKeyType="search"
      leading={
        <View className="pl-3.5">
          <AppIcon icon="search" color="foregroundMuted" size={18} />
        </View>
      }
      trailing={
        query !== '' && (
          <RoundButton isBare icon="close" label={clearLabel} onPress={() => onChange('')} />
        )
      }
    />
  );
}
