import { act, fireEvent } from '@testing-library/react-native';

import type { Phone } from '@/test/support/phone';

/** No copy of this demo title is available, and one member is waiting for it. */
export const FULLY_LENT_TITLE = 'Purely Functional Data Structures';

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

export async function goOffline(phone: Phone) {
  await act(() => phone.services.connectivity.setOnline(false));
}

function escapeRegExp(text: string) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}
