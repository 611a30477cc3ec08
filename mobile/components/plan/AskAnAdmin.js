import { useAccount } from '../../hooks/useAccount.js';
import { usePlan } from '../../hooks/usePlan.js';
import { Card } from '../ui/Card.js';
import { ExternalLink } from '../ui/ExternalLink.js';

/** Tells an inspector who can change the plan. */
export function AskAnAdmin({ inset }) {
  const { people } = useAccount();
  const { hasTrialLeft } = usePlan();
  const admins = people.filter(({ role, active }) => active && role === 'admin');
  return (
    <Card inset={inset} title={`Ask an admin to ${hasTrialLeft ? 'start the trial' : 'upgrade'}`}>
      {admins.map(({ id, name, email }) => (
        <ExternalLink key={id} url={`mailto:${email}`} label={`Email ${name}`} />
      ))}
    </Card>
  );
}
