import type { HoldStateResponse, ItemDetail } from '@/lib/api-types.generated';
import { defineScene } from '@/test/support/browser/scene';

import { FULLY_LENT_TITLE, LONG_TITLE, openItem, suspendActiveMember } from './book-steps';

const ITEM_PATH = /^\/items\/\d+$/;
const HOLD_STATE_PATH = /\/hold-state$/;
const NOT_HOLDABLE_STATE: HoldStateResponse = {
  state: 'notHoldable',
  queuePosition: null,
  statusLine: 'No copy of this item can be borrowed',
};

defineScene('item/hold-placed', { login: 'active' }, async (phone) => {
  for (const [name, title, statusLine] of [
    ['available', 'Introduction to Algorithms', /^On the shelf now/],
    ['on-loan', 'The Vegetarian', /^You have this on loan/],
    ['hold-ready', 'Clean Architecture', /^Your hold is ready/],
  ] as const) {
    await openItem(phone, title);
    await phone.waitForText(statusLine);
    await phone.capture(`item/${name}`);
    await phone.press('Back');
  }

  await openItem(phone, FULLY_LENT_TITLE);
  await phone.waitForText("You'd be 2nd in line");
  await phone.capture('item/place-hold');

  await phone.press('Place hold');
  await phone.waitForText("You're 2nd in line");
});

defineScene('item/hold-limit', { login: 'fiveHolds' }, async (phone) => {
  await openItem(phone, FULLY_LENT_TITLE);
  await phone.waitForText('Place hold');
  await phone.setOffline(true);
  await phone.waitForText('Needs connection');
  await phone.capture('item/offline');

  await phone.setOffline(false);
  await phone.press('Place hold');
  await phone.waitForText(/limit of 5 holds/);
});

defineScene('item/suspended', { login: 'active' }, async (phone) => {
  await suspendActiveMember(phone);
  await openItem(phone, FULLY_LENT_TITLE);
  await phone.waitForText(/suspended/);
});

defineScene('item/original-script', {}, async (phone) => {
  await phone.editResponses<ItemDetail>(ITEM_PATH, (item) => ({
    ...item,
    title: 'Sonyŏn i onda: Han Kang changp’yŏn sosŏl',
    originalTitle: '소년이 온다: 한강 장편 소설',
    authors: ['Han, Kang'],
    originalAuthors: ['한강'],
    publisher: 'Ch’angbi',
    edition: 'Ch’op’an',
  }));
  await openItem(phone, 'Human Acts');
  await phone.waitForText('Place hold');
});

defineScene('item/long-title-bottom', {}, async (phone) => {
  await phone.editResponses<ItemDetail>(ITEM_PATH, (item) => ({
    ...item,
    title: LONG_TITLE,
    callNumber: 'PR3403.A1 1719b Special Collections Oversize vol. 1',
    subjects: ['Survival after airplane accidents, shipwrecks, etc. — Fiction', 'Castaways'],
    publisher: 'Printed for W. Taylor at the Ship in Pater-Noster-Row',
    edition: 'The fourth edition',
    availability: { ...item.availability, availableCount: 0 },
    copies: item.copies.map((copy, index) => ({
      ...copy,
      location: 'Rare Books and Manuscripts Reading Room, 5F',
      status: index === 0 ? 'missing' : 'unavailable',
      dueDate: null,
    })),
  }));
  await phone.editResponses<HoldStateResponse>(HOLD_STATE_PATH, () => NOT_HOLDABLE_STATE);
  await openItem(phone, 'Introduction to Algorithms');
  await phone.waitForText('No copy of this item can be borrowed');
  await phone.capture('item/long-title');

  await phone.page.getByText('The fourth edition').scrollIntoViewIfNeeded();
});

defineScene('item/error', {}, async (phone) => {
  await phone.stallRequests(/^\/items\//);
  await openItem(phone, FULLY_LENT_TITLE);
  await phone.capture('item/loading');
  await phone.press('Back');

  await phone.failRequests(/^\/items\//);
  await openItem(phone, 'Human Acts');
  await phone.waitForText("Couldn't load this book");
});

defineScene('item/hold-state-error', {}, async (phone) => {
  await phone.failRequests(HOLD_STATE_PATH);
  await openItem(phone, FULLY_LENT_TITLE);
  await phone.waitForText("Couldn't check holds");
});

defineScene('item/withdrawn', {}, async (phone) => {
  await phone.editResponses<ItemDetail>(ITEM_PATH, (item) => ({
    ...item,
    isWithdrawn: true,
    copies: [],
  }));
  await phone.editResponses<HoldStateResponse>(HOLD_STATE_PATH, () => NOT_HOLDABLE_STATE);
  await openItem(phone, FULLY_LENT_TITLE);
  await phone.waitForText('The library no longer has this title');
});
