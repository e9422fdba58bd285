import { expect, test } from '@/test/support/browser/fixtures';

// At 10:00 on 10 March in Seoul, it is 9 March in the first two zones.
for (const timezoneId of ['Pacific/Pago_Pago', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a loan shows the library's due date", async ({ phone }) => {
      await phone.open({ login: 'active' });

      await phone.press(/^My Library/);

      await expect(
        phone.getControl(/^Operating System Concepts, 3 days overdue, 7 Mar /),
      ).toBeVisible();
    });
  });
}
