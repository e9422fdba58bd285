/** The paging options of `useInfiniteQuery` for the API's paged lists. */
export const pagingOptions = {
  initialPageParam: 1,
  getNextPageParam: (lastPage: { page: number; hasNextPage: boolean }): number | undefined =>
    lastPage.hasNextPage ? lastPage.page + 1 : undefined,
};
