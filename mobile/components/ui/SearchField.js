import { Input } from '../form/Input.js';
import { IconButton } from './IconButton.js';

export function SearchField({ label, value, onChangeText, ...props }) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      value={value}
      onChangeText={onChangeText}
      button={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            size={20}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
