import type { LoanResponse } from '@/lib/api-types.generated';
import type { BrowserPhone } from '@/test/support/browser/browser-phone';
import { defineScene } from '@/test/support/browser/scene';

import { LONG_TITLE, suspendActiveMember } from './book-steps';

const ACCOUNT_PATH = /^\/me\/(loans|holds|history)$/;
const UNUSUAL_TITLES = [LONG_TITLE, '쉽게 배우는 자료구조 with 파이썬', 'ألف ليلة وليلة', 'It'];

async function openTab(phone: BrowserPhone, tab: 'Loans' | 'Holds' | 'History') {
  await phone.press(/^My Library/);
  await phone.press(new RegExp(`^${tab}( \\d+)?$`));
}

defineScene('my-library/guest', {}, async (phone) => {
  await phone.press(/^My Library/);
  await phone.waitForText('Your books, all in one place');
});

defineScene('loans/extended', { login: 'active' }, async (phone) => {
  await openTab(phone, 'Loans');
  await phone.waitForText('3 days overdue');
  await phone.capture('loans/list');

  await phone.press('Extend Operating System Concepts');
  await phone.waitForText("Overdue items can't be extended");
  await phone.capture('loans/refused-overdue');

  await phone.press('Extend The Vegetarian');
  await phone.waitForText(/^Another reader is waiting/);
  await phone.capture('loans/refused-reserved');

  await phone.press('Extend Linear Algebra Done Right');
  await phone.waitForText(/^Extended to/);
});

defineScene('loans/extend-all', { login: 'active' }, async (phone) => {
  await openTab(phone, 'Loans');
  await phone.press('Extend all');
  await phone.waitForText('1 of 4 loans extended');
});

defineScene(
  'loans/refused-too-early',
  {
    login: 'new',
    arrange: ({ library }) =>
      library.postDev('/dev/check-out', {
        title: 'Deep Learning',
        libraryId: library.getCredentials('new').libraryId,
      }),
  },
  async (phone) => {
    await openTab(phone, 'Loans');
    await phone.press('Extend Deep Learning');
    await phone.waitForText(/^You can extend from/);
  },
);

defineScene('loans/refused-suspended', { login: 'active' }, async (phone) => {
  await suspendActiveMember(phone);
  await phone.page.evaluate(() => carrelDev.runtime.queryClient.invalidateQueries());
  await openTab(phone, 'Loans');
  await phone.waitForText(/^You can't book seats/);
  await phone.capture('loans/suspended');

  await phone.press('Extend Linear Algebra Done Right');
  await phone.page.getByRole('alert').nth(1).waitFor();
});

defineScene(
  'loans/unusual-titles',
  {
    login: 'active',
    arrange: (phone) =>
      phone.editResponses<LoanResponse[]>('/me/loans', (loans) =>
        loans.map((loan, index) => ({ ...loan, itemTitle: UNUSUAL_TITLES[index] })),
      ),
  },
  async (phone) => {
    await openTab(phone, 'Loans');
    await phone.waitForText(LONG_TITLE);
  },
);

defineScene('holds/cancelled', { login: 'active' }, async (phone) => {
  await openTab(phone, 'Holds');
  await phone.waitForText('5th in line');
  await phone.capture('holds/list');

  await phone.press('Cancel hold on Human Acts');
  await phone.waitForText('Cancel this hold?');
  await phone.capture('holds/confirm-cancel');

  await phone.press('Cancel hold');
  await phone.page.getByText('Cancel this hold?').waitFor({ state: 'hidden' });
  await phone.waitForText('Hold cancelled');
});

defineScene('holds/refused-ended', { login: 'active' }, async (phone) => {
  const { libraryId } = phone.library.getCredentials('active');
  await openTab(phone, 'Holds');
  await phone.press('Cancel hold on Clean Architecture');
  await phone.library.postDev('/dev/check-out', { title: 'Clean Architecture', libraryId });
  await phone.press('Cancel hold');
  await phone.page.getByText('Cancel this hold?').waitFor({ state: 'hidden' });
  await phone.waitForText(/^This hold has already ended/);
});

defineScene('loans/offline', { login: 'active' }, async (phone) => {
  await openTab(phone, 'History');
  await phone.waitForText(/^Borrowed /);
  await phone.capture('history/list');

  await phone.setOffline(true);
  await phone.waitForText(/^Offline/);
  await phone.capture('history/offline');

  await openTab(phone, 'Holds');
  await phone.capture('holds/offline');

  await openTab(phone, 'Loans');
});

defineScene('loans/empty', { login: 'new' }, async (phone) => {
  await openTab(phone, 'Holds');
  await phone.waitForText('No holds');
  await phone.capture('holds/empty');

  await openTab(phone, 'History');
  await phone.waitForText('No history');
  await phone.capture('history/empty');

  await openTab(phone, 'Loans');
  await phone.waitForText('No loans yet');
});

defineScene(
  'my-library/loading',
  { login: 'active', arrange: (phone) => phone.stallRequests(ACCOUNT_PATH) },
  (phone) => openTab(phone, 'Loans'),
);

defineScene(
  'my-library/error',
  { login: 'active', arrange: (phone) => phone.failRequests(ACCOUNT_PATH) },
  async (phone) => {
    await openTab(phone, 'Loans');
    await phone.waitForText("Couldn't load your loans");
  },
);
