import { TextField } from '../form/TextField.js';

export function OwnNameField(props) {
  return (
    <TextField
      name="name"
      label="Your name"
      hint="As it should appear on reports"
      kind="name"
      autoComplete="name"
      {...props}
    />
  );
}
