export const loanQueryKeys = {
  history: (year: number | null) => ['history', year] as const,
};
