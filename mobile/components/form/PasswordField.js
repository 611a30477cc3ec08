import { useState } from 'react';
import { IconButton } from '../ui/IconButton.js';
import { TextField } from './TextField.js';

/** `isNew` lets a password manager suggest one, where otherwise it fills in the saved one. */
export function PasswordField({ isNew, ...props }) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      {...props}
      kind="verbatim"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isShown}
      button={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide characters' : 'Show characters'}
          size={22}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}
