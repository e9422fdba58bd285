import type { SearchResults } from '@/lib/api-types.generated';
import { defineScene } from '@/test/support/browser/scene';

import { FULLY_LENT_TITLE, LONG_TITLE, openItem, searchCatalog } from './book-steps';

const UNUSUAL_RECORDS = [
  {
    title: LONG_TITLE,
    authors: ['Defoe, Daniel', 'Richetti, John', 'Keymer, Thomas'],
    callNumber: 'PR3403.A1 1719b Special Collections Oversize vol. 1',
  },
  { title: 'Sonyŏn i onda', originalTitle: '소년이 온다', authors: ['Han, Kang'] },
  { title: 'ألف ليلة وليلة', authors: [], year: null, callNumber: '' },
  { title: 'Преступление и наказание', authors: ['Достоевский, Фёдор Михайлович'] },
];

defineScene('search/results', {}, async (phone) => {
  await phone.press('Search the catalog');
  await phone.waitForText('Browse by subject');
  await phone.capture('search/start');

  await searchCatalog(phone, 'd');
  await phone.waitForText('Type at least 2 characters');
  await phone.capture('search/too-short');

  await searchCatalog(phone, 'algoritms');
  await phone.waitForText('Did you mean algorithms?');
  await phone.capture('search/empty');

  await searchCatalog(phone, 'okasaki');
  await phone.press('Available now');
  await phone.waitForText('Include books on loan');
  await phone.capture('search/none-available');

  await phone.press('Include books on loan');
  await searchCatalog(phone, 'data structures');
  await phone.press('Title');
  await phone.waitForText('24 results');
});

defineScene('search/offline', { login: 'active' }, async (phone) => {
  await searchCatalog(phone, 'han kang');
  await openItem(phone, FULLY_LENT_TITLE);
  await phone.press('Save this title');
  await phone.press('Back');
  await phone.press('Clear search');
  await phone.page.getByText('Find it again').waitFor({ state: 'hidden' });
  await phone.capture('search/recent-and-saved');

  await phone.setOffline(true);
  await phone.waitForText(/^Last results for/);
  await phone.capture('search/offline-start');

  await searchCatalog(phone, 'knuth');
  await phone.waitForText(/^Showing your last search/);
});

defineScene(
  'search/unusual-titles',
  {
    arrange: (phone) =>
      phone.editResponses<SearchResults>('/catalog', (results) => ({
        ...results,
        totalCount: 1000,
        isCountCapped: true,
        items: results.items.map((item, index) => ({ ...item, ...UNUSUAL_RECORDS[index] })),
      })),
  },
  async (phone) => {
    await searchCatalog(phone, 'data');
    await phone.waitForText('1,000+ results');
  },
);

defineScene(
  'search/loading',
  { arrange: (phone) => phone.stallRequests(/^\/catalog/) },
  async (phone) => {
    await phone.press('Search the catalog');
    await phone.capture('search/start-loading');
    await searchCatalog(phone, 'data structures');
  },
);

defineScene(
  'search/error',
  { arrange: (phone) => phone.failRequests(/^\/catalog/) },
  async (phone) => {
    await phone.press('Search the catalog');
    await phone.waitForText("Couldn't load suggestions");
    await phone.capture('search/start-error');

    await searchCatalog(phone, 'data structures');
    await phone.waitForText("Couldn't search the catalog");
  },
);

defineScene('scanner/failed', { permissions: { camera: 'undetermined' } }, async (phone) => {
  await phone.press('Scan an ISBN');
  await phone.waitForText('Find it by its barcode');
  await phone.capture('scanner/permission');

  await phone.press('Turn on the camera');
  await phone.waitForText(/^Point the camera/);
  await phone.capture('scanner/scanning');

  await phone.page.evaluate(() => carrelDev.services.camera.scan('4006381333931'));
  await phone.waitForText(/isn't an ISBN/);
  await phone.capture('scanner/other-barcode');

  await phone.page.evaluate(() => carrelDev.services.camera.fail());
  await phone.waitForText("The camera didn't start");
});

defineScene('scanner/blocked', { permissions: { camera: 'blocked' } }, async (phone) => {
  await phone.press('Scan an ISBN');
  await phone.waitForText('Camera access is off');
});
