import { parseLine } from '../../src/domain/quickEntry/testSupport/parseLine';
import {
  PREMIUM_STATUS,
  createServicesWith,
  exportEraseAndImport,
  flushPromises,
  installFakeTimers,
  launchStore,
  openStore,
} from '../support/launchStore';

installFakeTimers();

const TITLES = [
  '👩‍👩‍👧 picnic 🇯🇵 ✌🏽',
  'اتصل بأمي',
  'לקנות חלב \u202Bbio\u202C',
  '<b>bold</b> &amp; "quoted" \\n',
  'buy {{count}} eggs',
  '$t(dates.today) $& %s',
  'notifications.focus.title',
  'half a pair \uD83C',
  '],[{"id":"x"}',
  '__proto__',
];

async function launchWithTask(title) {
  const store = await launchStore(createServicesWith());
  const rawInput = `${title} tomorrow 3pm`;
  store.actions.addTask({ ...parseLine(rawInput), rawInput });
  await flushPromises();
  return store;
}

describe.each(TITLES)('the title %j', title => {
  test('stays as typed after a restart', async () => {
    const { services } = await launchWithTask(title);

    expect(openStore(services).getState().tasks).toMatchObject([{ title }]);
  });

  test('stays as typed in its notification', async () => {
    const { services } = await launchWithTask(title);

    expect(services.notifier.getPending()).toMatchObject([{ title }]);
  });

  test('stays as typed through export, erase and import', async () => {
    const store = await launchWithTask(title);
    store.actions.applyPremiumStatus(PREMIUM_STATUS);

    await exportEraseAndImport(store);

    expect(store.getState().tasks).toMatchObject([{ title }]);
  });
});
