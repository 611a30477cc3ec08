import { useNavigation } from '@react-navigation/native';
import { listFindings } from '@toeboard/core/inspections/findings.js';
import { isFinished } from '@toeboard/core/inspections/status.js';
import { freeLeft } from '@toeboard/core/plans/limits.js';
import { WithInspection } from '../../components/run/WithInspection.js';
import { FindingCard } from '../../components/signoff/FindingCard.js';
import { GapList } from '../../components/signoff/GapList.js';
import { OutcomeCard } from '../../components/signoff/OutcomeCard.js';
import { Button } from '../../components/ui/Button.js';
import { List } from '../../components/ui/List.js';
import { Screen } from '../../components/ui/Screen.js';
import { SectionTitle } from '../../components/ui/SectionTitle.js';
import { Stack } from '../../components/ui/Stack.js';
import { ROUTES } from '../../constants/routes.js';
import { useBackTo } from '../../hooks/useBackTo.js';
import { useCompletion } from '../../hooks/useCompletion.js';
import { useCurrentPlan } from '../../hooks/useCurrentPlan.js';
import { useOpenObservation } from '../../hooks/useOpenObservation.js';
import { usePreviousVisit } from '../../hooks/usePreviousVisit.js';
import { gapsOf } from '../../utils/gaps.js';

const numberOf = ({ number }) => String(number);

function Finish({ content, checklist, summary }) {
  const { id: inspectionId, siteName } = content.inspection;
  const navigation = useNavigation();
  const goBack = useBackTo(ROUTES.inspection, { inspectionId });
  const { finish } = useCompletion(content);
  const { openObservation, addObservation } = useOpenObservation(inspectionId);
  const { data: previousVisit } = usePreviousVisit(content.inspection);
  const findings = listFindings(content, checklist.items);
  const gaps = gapsOf(content, checklist.items, findings);
  const isOpen = !isFinished(summary);
  // A severity needs an observation, so one that the plan has no room for cannot hold up the finish.
  const hasRoom =
    useCurrentPlan() !== 'free' || freeLeft('observations', content.observations.length) > 0;
  const nextUnrated = isOpen && gaps.unrated.find(({ observation }) => observation || hasRoom);

  const openItem = ({ id }) => navigation.popTo(ROUTES.inspection, { inspectionId, at: id });

  function openFinding({ observation, item }) {
    if (observation) openObservation(observation);
    else if (isOpen) addObservation(item);
    else openItem(item);
  }

  async function finishAndSign() {
    if (!isOpen || (await finish())) navigation.popTo(ROUTES.signatures, { inspectionId });
  }

  return (
    <Screen
      scroll={false}
      title="Finish inspection"
      subtitle={siteName}
      onBack={goBack}
      footer={
        <>
          <Button grow variant="secondary" title="Back" onPress={goBack} />
          {nextUnrated ? (
            <Button grow title="Rate the next finding" onPress={() => openFinding(nextUnrated)} />
          ) : (
            <Button grow title="Finish and sign" onPress={finishAndSign} />
          )}
        </>
      }
    >
      <List
        data={findings}
        keyExtractor={numberOf}
        ListHeaderComponent={
          <Stack>
            <OutcomeCard summary={summary} findings={findings} />
            {isOpen && <GapList gaps={gaps} onOpenFinding={openFinding} onOpenItem={openItem} />}
            {findings.length > 0 && <SectionTitle>Findings</SectionTitle>}
          </Stack>
        }
        renderItem={({ item: finding }) => (
          <FindingCard
            finding={finding}
            previousVisit={previousVisit}
            onPress={() => openFinding(finding)}
          />
        )}
      />
    </Screen>
  );
}

export function FinishScreen({ route }) {
  return (
    <WithInspection id={route.params.inspectionId} title="Finish inspection">
      {(inspection) => <Finish {...inspection} />}
    </WithInspection>
  );
}
