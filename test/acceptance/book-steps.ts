import { act, fireEvent } from '@testing-library/react-native';

import type { Phone } from '@/test/support/phone';

const SCROLL_STEP = 400;
const MAX_SCROLL_OFFSET = 6000;

/** No copy of this demo title is available, and one member is waiting for it. */
export const FULLY_LENT_TITLE = 'Purely Functional Data Structures';

/** The minute varies: the age of cached data runs on the real clock, and the library's is frozen. */
export const OFFLINE_BANNER_TEXT = /^Offline · updated today at \d\d:\d\d$/;

/** Returns the card of a search result, loan or hold. Its name starts with the title. */
export function findBook(phone: Phone, title: string) {
  return phone.screen.findByRole('button', { name: new RegExp(`^${escapeRegExp(title)}, `) });
}

export async function searchCatalog(phone: Phone, query: string) {
  await phone.press(/^Search(, tab.*)?$/);
  const input = await phone.screen.findByRole('searchbox');
  await fireEvent.changeText(input, query);
  await fireEvent(input, 'submitEditing');
}

export async function openItem(phone: Phone, title: string) {
  await searchCatalog(phone, title);
  await phone.user.press(await findBook(phone, title));
  await phone.screen.findByRole('heading', { name: title });
}

export async function openMyLibrary(phone: Phone, tab: 'Loans' | 'Holds' | 'History') {
  await phone.press(/^My Library/);
  await phone.press(new RegExp(`^${tab}( \\d+)?$`), 'tab');
}

export async function scrollToEnd(phone: Phone, listTestId: string) {
  await fireEvent(phone.screen.getByTestId(listTestId), 'endReached');
}

/** Scrolls until the virtualized list renders `title`. */
export async function scrollToBook(phone: Phone, listTestId: string, title: string) {
  for (let y = 0; y < MAX_SCROLL_OFFSET && !phone.screen.queryByText(title); y += SCROLL_STEP) {
    await fireEvent.scroll(phone.screen.getByTestId(listTestId), {
      nativeEvent: { contentOffset: { x: 0, y } },
    });
  }
  return findBook(phone, title);
}

export async function goOffline(phone: Phone) {
  await act(() => phone.services.connectivity.setOnline(false));
}

function escapeRegExp(text: string) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}
