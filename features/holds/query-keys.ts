export const holdQueryKeys = {
  itemState: (itemId: string) => ['hold-state', itemId] as const,
};
