import { parseLine } from '../../src/domain/quickEntry/testSupport/parseLine';
import {
  createServicesWith,
  flushPromises,
  installFakeTimers,
  launchStore,
  openStore,
  PREMIUM_STATUS,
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
    const { actions, getState, services } = await launchWithTask(title);
    actions.applyPremiumStatus(PREMIUM_STATUS);
    await actions.exportBackup();
    await actions.eraseAllData();
    // A real file is UTF-8, which cannot hold an unescaped lone surrogate.
    const bytes = Buffer.from(services.backupFiles.getSharedFiles()[0].text);
    services.backupFiles.setNextPickedFile({ text: bytes.toString() });
    actions.importBackup((await actions.pickBackup()).backup);

    expect(getState().tasks).toMatchObject([{ title }]);
  });
});
