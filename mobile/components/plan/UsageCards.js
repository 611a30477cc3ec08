import { countersPer, FREE_LIMITS } from '@toeboard/core/plans/limits.js';
import { formatMonth } from '@toeboard/core/plans/months.js';
import { counted, formatCount } from '@toeboard/core/words.js';
import { joinPhrases } from '../../utils/lineBreaks.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Stack } from '../ui/Stack.js';
import { ValueRow } from '../ui/ValueRow.js';
import { ResetLine } from './ResetLine.js';
import { labelOf, UsageBar } from './UsageBar.js';

const MONTHLY = countersPer('month');

const describeCounts = (counts) =>
  joinPhrases(
    MONTHLY.map((counter) => {
      const { noun, plural } = FREE_LIMITS[counter];
      return counted(counts[counter], noun, plural);
    }),
  );

const rowsOf = (counters, valueOf) =>
  counters.map((counter) => (
    <ValueRow key={counter} label={labelOf(counter)} value={valueOf(counter)} />
  ));

/** Every counter: this month's, each inspection's, and those of earlier months. */
export function UsageCards({ standing: { plan, month, usage, resetsAt, earlierMonths } }) {
  const isFree = plan === 'free';
  return (
    <>
      <Card title={`Used in ${formatMonth(month)}`}>
        {isFree ? (
          <Stack>
            {MONTHLY.map((counter) => (
              <UsageBar key={counter} counter={counter} usage={usage} />
            ))}
            <ResetLine resetsAt={resetsAt} />
          </Stack>
        ) : (
          rowsOf(MONTHLY, (counter) => formatCount(usage[counter]))
        )}
      </Card>
      {isFree && (
        <Card title="In each inspection">
          {rowsOf(countersPer('inspection'), (counter) => `Up to ${FREE_LIMITS[counter].most}`)}
        </Card>
      )}
      {earlierMonths.length > 0 && (
        <Card flush title="Earlier months">
          {earlierMonths.map((counts) => (
            <ListRow
              key={counts.month}
              title={formatMonth(counts.month, 'MMMM yyyy')}
              subtitle={describeCounts(counts)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
