import { ControlledField } from './ControlledField.js';
import { DateInput } from './DateInput';

export const DateField = (props) => <ControlledField {...props} Input={DateInput} />;
