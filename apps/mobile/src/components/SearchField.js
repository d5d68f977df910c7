import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      variant="plain"
      color="textMuted"
      onPress={() => onChangeText('')}
    />
  );

  return (
    <TextField
      label={label}
      placeholder={label}
      isLabelHidden
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value ? clearButton : null}
      {...fieldProps}
    />
  );
}
