import { useQuery } from '@tanstack/react-query';

import { useMember } from '@/hooks/use-member';
import { unwrapResponse } from '@/lib/api-client';
import { queryKeys } from '@/lib/queries';
import { useRuntime } from '@/providers/runtime-provider';

/** Keeps the stored member current, so that a suspension or a new name shows without a sign-in. */
export function useMemberSync(): void {
  const { api, session } = useRuntime();
  useQuery({
    queryKey: queryKeys.member,
    queryFn: async ({ signal }) => {
      const member = await unwrapResponse(api.GET('/me', { signal }));
      if (member.id === session.store.getState().member?.id) session.store.setState({ member });
      return member;
    },
    enabled: useMember() !== null,
  });
}
