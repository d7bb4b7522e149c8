import moment from 'moment';
import { useEffect, useState } from 'react';
import { parseReminderId } from '../../src/domain/reminders/notificationIds';
import { BILLING_MODES } from '../billing.fake';
import { SCENARIOS } from '../sampleData/scenarios';

const CLOCK_STEPS = {
  '+5 min': 5,
  '+25 min': 25,
  '+1 hour': 60,
  '+1 day': 1440,
  '+1 week': 10080,
};
const PERMISSIONS = ['undetermined', 'granted', 'denied'];
const SHOWN_NOTIFICATION_COUNT = 6;
const POLL_INTERVAL_MS = 500;

function openScenario(name) {
  location.search = `?scenario=${name}`;
}

const Choice = ({ label, value, options, onChange }) => (
  <select
    aria-label={label}
    value={value}
    onChange={event => onChange(event.target.value)}
  >
    {options.map(option => (
      <option key={option}>{option}</option>
    ))}
  </select>
);

/** @param listCommands maps a notification to `{ [label]: onClick }` */
const Notifications = ({ title, notifications, listCommands }) => (
  <>
    <h2>
      {title} ({notifications.length})
    </h2>
    {notifications.slice(0, SHOWN_NOTIFICATION_COUNT).map(notification => (
      <p key={notification.id}>
        {Object.entries(listCommands(notification)).map(([label, onClick]) => (
          <button key={label} onClick={onClick}>
            {label}
          </button>
        ))}
        {moment(notification.at).format('MMM D, HH:mm')} {notification.title}
      </p>
    ))}
  </>
);

/** The fakes have no change events, so this renders the panel on a timer. */
function usePolling(notifier) {
  const [state, setState] = useState({ permission: PERMISSIONS[0] });
  useEffect(() => {
    const intervalId = setInterval(
      async () => setState({ permission: await notifier.getPermission() }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [notifier]);
  return state;
}

export const ControlPanel = ({ preview }) => {
  const { clock, notifier, billing } = preview.services;
  const { permission } = usePolling(notifier);
  const applyAndRefresh = applyValue => value => {
    applyValue(value);
    preview.returnToForeground();
  };

  return (
    <>
      <h2>Data</h2>
      <button onClick={() => openScenario('empty')}>Fresh install</button>
      <button onClick={() => openScenario('sample')}>Sample data</button>
      <Choice
        label="Scenario"
        value="Other…"
        options={['Other…', ...Object.keys(SCENARIOS)]}
        onChange={openScenario}
      />
      <h2>Clock: {moment(clock.getNow()).format('ddd, MMM D, HH:mm')}</h2>
      {Object.entries(CLOCK_STEPS).map(([label, minuteCount]) => (
        <button key={label} onClick={() => preview.advanceClock(minuteCount)}>
          {label}
        </button>
      ))}
      <h2>Billing</h2>
      <Choice
        label="Billing mode"
        value={billing.getMode()}
        options={BILLING_MODES}
        onChange={applyAndRefresh(billing.setMode)}
      />
      <button onClick={billing.approvePendingPurchase}>Approve pending</button>
      <h2>Notification permission</h2>
      <Choice
        label="Notification permission"
        value={permission}
        options={PERMISSIONS}
        onChange={applyAndRefresh(notifier.setPermission)}
      />
      <Notifications
        title="Pending"
        notifications={notifier.getPending()}
        listCommands={({ id }) => ({ Fire: () => notifier.fire(id) })}
      />
      <Notifications
        title="Delivered"
        notifications={notifier.getDelivered().reverse()}
        listCommands={({ id }) => ({
          Tap: () => notifier.press(id),
          ...(parseReminderId(id) && {
            Done: () => notifier.pressAction(id, 'done'),
            'In 1 hour': () => notifier.pressAction(id, 'snooze'),
          }),
        })}
      />
    </>
  );
};
