import { isClosed, isReadyToVerify, needsFixing } from '@toeboard/core/actions/status.js';
import { useState } from 'react';
import { useActionEdits } from '../../hooks/useActionEdits.js';
import { Button } from '../ui/Button.js';
import { StepSheet } from './StepSheet.js';
import { ACTION_STEPS } from './actionSteps.js';

/** The next steps for an action, by its status. */
export function ActionButtons({ action }) {
  const edits = useActionEdits();
  const [step, setStep] = useState(null);
  const stepButton = (name, props) => (
    <Button grow title={ACTION_STEPS[name].button} onPress={() => setStep(name)} {...props} />
  );

  return (
    <>
      {action.status === 'open' && (
        <Button grow variant="secondary" title="Start work" onPress={() => edits.start(action)} />
      )}
      {needsFixing(action) && stepButton('close', { grow: 2 })}
      {isReadyToVerify(action) && stepButton('sendBack', { variant: 'secondary' })}
      {isReadyToVerify(action) && stepButton('verify')}
      {isClosed(action) && stepButton('reopen', { variant: 'secondary' })}
      {step && <StepSheet action={action} step={step} onClose={() => setStep(null)} />}
    </>
  );
}
