import { MIN_PASSWORD_LENGTH } from '@toeboard/core/accounts/schemas.js';
import { PasswordField } from '../form/PasswordField.js';

export function NewPasswordField(props) {
  return (
    <PasswordField
      isNew
      name="password"
      label="Password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      {...props}
    />
  );
}
