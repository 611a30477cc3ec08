import { useNavigation } from '@react-navigation/native';
import { listFindings } from '@toeboard/core/inspections/findings.js';
import { sealOf } from '@toeboard/core/inspections/seal.js';
import { isFinished } from '@toeboard/core/inspections/status.js';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WithInspection } from '../../components/run/WithInspection.js';
import { FindingsDigest } from '../../components/signoff/FindingsDigest.js';
import { OutcomeCard } from '../../components/signoff/OutcomeCard.js';
import { SignatureCard } from '../../components/signoff/SignatureCard.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { Row } from '../../components/ui/Row.js';
import { Screen } from '../../components/ui/Screen.js';
import { Text } from '../../components/ui/Text.js';
import { ROUTES } from '../../constants/routes.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useBackTo } from '../../hooks/useBackTo.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useSignature } from '../../hooks/useSignature.js';

function Signatures({ content, checklist, summary, seal }) {
  const { inspection } = content;
  const params = { inspectionId: inspection.id };
  const navigation = useNavigation();
  const goBack = useBackTo(ROUTES.inspection, params);
  const { user } = useAccount();
  const inspectorNameRef = useRef(null);
  const contactNameRef = useRef(null);
  const inspector = useSignature({ content, seal, role: 'inspector', defaultName: user.name });
  const contact = useSignature({
    content,
    seal,
    role: 'contact',
    defaultName: inspection.contactName,
  });
  useLeaveGuard(inspector.hasFailed || contact.hasFailed);
  const findings = listFindings(content, checklist.items);
  const card = { isReadOnly: summary.status === 'submitted', style: styles.card };

  function continueToReport() {
    if (!card.isReadOnly && (inspector.lacksName || contact.lacksName)) {
      const emptyNameRef = inspector.lacksName ? inspectorNameRef : contactNameRef;
      emptyNameRef.current.focus();
    } else {
      navigation.navigate(ROUTES.report, params, { pop: true });
    }
  }

  return (
    <Screen
      title="Signatures"
      subtitle={inspection.siteName}
      onBack={goBack}
      footer={
        <>
          <Button grow variant="secondary" title="Back" onPress={goBack} />
          <Button grow title="Continue to report" onPress={continueToReport} />
        </>
      }
    >
      <OutcomeCard summary={summary} findings={findings}>
        {findings.length > 0 && <FindingsDigest inspection={inspection} findings={findings} />}
      </OutcomeCard>
      <Row wrap top gap="md">
        <SignatureCard
          {...card}
          title="Inspector"
          signature={inspector}
          nameRef={inspectorNameRef}
        />
        <SignatureCard
          {...card}
          title="Site contact"
          signature={contact}
          nameRef={contactNameRef}
        />
      </Row>
      <Text variant="detail" color="muted">
        {"The contact's signature acknowledges receipt only."}
      </Text>
    </Screen>
  );
}

export function SignaturesScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const finish = () => navigation.replace(ROUTES.finish, { inspectionId });

  function draw(inspection) {
    if (isFinished(inspection.summary)) {
      const seal = sealOf(inspection.content);
      return <Signatures key={seal} {...inspection} seal={seal} />;
    }
    return (
      <Screen title="Signatures">
        <EmptyState
          icon="create-outline"
          title="Not ready to sign"
          message="An inspection is signed once it is finished."
          action={{ title: 'Finish the inspection', onPress: finish }}
        />
      </Screen>
    );
  }

  return (
    <WithInspection id={inspectionId} title="Signatures">
      {draw}
    </WithInspection>
  );
}

// Side by side where two fit, so that a pad is never taller than a phone held sideways.
const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 1, flexBasis: 300 } });
