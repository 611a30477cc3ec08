import { useNavigation, useRoute } from '@react-navigation/native';
import { actionFilterSchema } from '@toeboard/core/actions/lists.js';
import { mapValues, pick, pickBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

const VIEWS = ['status', 'overdue', 'readyToVerify'];
const NARROWERS = ['assigneeId', 'dueFrom', 'dueTo', 'site'];

const unset = (names) => Object.fromEntries(names.map((name) => [name, undefined]));

/** An address may hold anything. What is no valid filter is left out. */
function parseFilters(params, names) {
  const parse = (value, name) => actionFilterSchema.shape[name].safeParse(String(value ?? '')).data;
  return pickBy(mapValues(pick(params ?? {}, names), parse), Boolean);
}

// Overdue runs across open and in progress, so it stands in place of a status.
function chooseView({ status = 'open', overdue, readyToVerify }) {
  if (overdue) return { overdue };
  return readyToVerify ? { readyToVerify } : { status };
}

/** The filters live in the address, so a reload keeps them and other screens can link to them. */
export function useActionFilters() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [search, setSearch] = useState(null);

  return {
    view: useMemo(() => chooseView(parseFilters(params, VIEWS)), [params]),
    narrowing: useMemo(
      () => parseFilters({ ...params, search }, [...NARROWERS, 'search']),
      [params, search],
    ),
    /** Null while the search field is closed. */
    search,
    setSearch,
    show: (view) => navigation.setParams({ ...unset(VIEWS), ...view }),
    narrow: (filters) => navigation.setParams(mapValues(filters, (value) => value ?? undefined)),
    clear() {
      setSearch(null);
      navigation.setParams(unset(NARROWERS));
    },
  };
}
