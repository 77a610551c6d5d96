import { useMemo } from 'react';

import { useGetGroupsQuery } from '../store/endpoints/groupsApi';

const MAX_UNSEARCHED_GROUP_COUNT = 10;

/** Returns the OptionSheet props for choosing a group, or null under the label `noGroupLabel`. */
export const useGroupOptions = (noGroupLabel) => {
  const groups = useGetGroupsQuery().data?.items;

  return useMemo(
    () => ({
      options: [
        { value: null, label: noGroupLabel },
        ...(groups ?? []).map(({ id, name }) => ({ value: id, label: name })),
      ],
      searchPlaceholder: groups?.length > MAX_UNSEARCHED_GROUP_COUNT ? 'Search groups' : undefined,
    }),
    [groups, noGroupLabel],
  );
};
