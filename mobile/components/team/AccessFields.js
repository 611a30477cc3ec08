import { ROLES } from '@toeboard/core/accounts/schemas.js';
import { useWatch } from 'react-hook-form';
import { useAccount } from '../../hooks/useAccount.js';
import { optionsOf } from '../../utils/optionsOf.js';
import { MultiSelectField } from '../form/MultiSelectField.js';
import { RadioField } from '../form/RadioField.js';

const ROLE_HINTS = {
  inspector: 'Sees and edits the inspections of their own groups.',
  admin: 'Sees every inspection, and manages the team and the company.',
};

export function AccessFields({ control }) {
  const { groups } = useAccount();
  const [role, groupIds] = useWatch({ control, name: ['role', 'groupIds'] });
  return (
    <>
      <RadioField
        control={control}
        name="role"
        label="Role"
        hint={ROLE_HINTS[role]}
        options={optionsOf(ROLES)}
      />
      {role === 'inspector' && (
        <MultiSelectField
          control={control}
          name="groupIds"
          label="Groups"
          hint={groupIds.length === 0 && 'Without a group they cannot see or start an inspection.'}
          options={groups.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </>
  );
}
