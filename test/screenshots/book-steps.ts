import type { BrowserPhone } from '@/test/support/browser/browser-phone';

export const FULLY_LENT_TITLE = 'Purely Functional Data Structures';
export const LONG_TITLE =
  'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner: Who lived Eight and Twenty Years, all alone in an un-inhabited Island on the Coast of America';

export async function searchCatalog(phone: BrowserPhone, query: string) {
  await phone.press(/^Search(, tab.*)?$/);
  await phone.page.getByRole('searchbox').fill(query);
  await phone.page.getByRole('searchbox').press('Enter');
}

export async function openItem(phone: BrowserPhone, title: string) {
  await searchCatalog(phone, title);
  await phone.press(new RegExp(`^${title}, `));
}

export function suspendActiveMember({ library }: BrowserPhone) {
  const { libraryId } = library.getCredentials('active');
  return library.postDev(`/dev/members/${libraryId}/status`, { status: 'suspended' });
}
