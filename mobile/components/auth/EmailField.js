import { TextField } from '../form/TextField.js';

/** The user's own address, which a password manager keeps as the name of the account. */
export function EmailField(props) {
  return <TextField name="email" label="Email" kind="email" autoComplete="username" {...props} />;
}
