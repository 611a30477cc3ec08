import { TextField } from '../form/TextField.js';

export function CodeField(props) {
  return (
    <TextField autoFocus name="code" label="Code" kind="code" inputMode="numeric" {...props} />
  );
}
