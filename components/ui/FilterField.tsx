import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 80;

interface FilterFieldProps {
  label: string;
  clearLabel: string;
  query: string;
  onChange(query: string): void;
}

/** A text field that narrows a list, with a button that clears it. */
export function FilterField({ label, clearLabel, query, onChange }: FilterFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      icon="magnify"
      value={query}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <IconButton icon="close-circle" color="textMuted" label={clearLabel} onPress={() => onChange('')} />
        )
      }
    />
  );
}
