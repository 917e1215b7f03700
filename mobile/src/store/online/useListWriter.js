import { useQueryClient } from '@tanstack/react-query';

/** Puts a saved item into a cached list, so that it shows even if the signal then drops. */
export function useListWriter(queryKey) {
  const queryClient = useQueryClient();
  return async (item) => {
    // A read that began before the save would put the old item back.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (items) =>
      items?.some(({ id }) => id === item.id)
        ? items.map((old) => (old.id === item.id ? { ...old, ...item } : old))
        : [item, ...(items ?? [])],
    );
    queryClient.invalidateQueries({ queryKey });
    return item;
  };
}
