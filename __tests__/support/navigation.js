import { openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

/** `options` and the result are those of renderApp. */
export async function openSettings(options) {
  const services = await renderApp(options);
  await pressButton('Settings');
  return services;
}

/** Launches the app on `data`, opens Lists, and presses the button that starts with each name. */
export async function openLists(data, ...buttonNames) {
  const services = await renderApp({ data });
  await openTab('Lists');
  for (const name of buttonNames) {
    await pressButton(new RegExp(`^${name}`));
  }
  return services;
}
