import { ControlledField } from './ControlledField.js';
import { PickerInput } from './PickerInput.js';

export const PickerField = (props) => <ControlledField {...props} Input={PickerInput} />;
