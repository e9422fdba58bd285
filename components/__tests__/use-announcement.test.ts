import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement } from '@/components/ui/use-announcement';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

it('announces each new text once on iOS, and leaves Android to aria-live', async () => {
  const { rerender } = await renderHook((text: string) => useAnnouncement(text), {
    initialProps: '3 results',
  });

  await rerender('3 results');
  await rerender('1 result');

  const expectedTexts = Platform.OS === 'ios' ? ['3 results', '1 result'] : [];
  expect(announce.mock.calls.map(([text]) => text)).toEqual(expectedTexts);
});
