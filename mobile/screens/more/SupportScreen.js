import { Card } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { Screen } from '../../components/ui/Screen.js';
import { Text } from '../../components/ui/Text.js';
import { useAccount } from '../../hooks/useAccount.js';
import { linkProps } from '../../services/links';

export function SupportScreen() {
  const { company, support } = useAccount();
  const subject = encodeURIComponent(`Toeboard support for ${company.name}`);

  return (
    <Screen title="Support">
      <Text color="muted">
        Stuck on site, or have a question about your plan? If it is about an inspection, tell us the
        site and the date.
      </Text>
      <Card flush>
        <ListRow
          role="link"
          icon="call-outline"
          title="Call support"
          subtitle={support.phone}
          {...linkProps(`tel:${support.phone.replace(/[^+\d,;]/g, '')}`)}
        />
        <ListRow
          role="link"
          icon="mail-outline"
          title="Email support"
          subtitle={support.email}
          {...linkProps(`mailto:${support.email}?subject=${subject}`)}
        />
      </Card>
    </Screen>
  );
}
