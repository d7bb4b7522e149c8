import { screen } from '@testing-library/react-native';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Opens the paywall from Settings; `mode` applies from after the launch. */
export async function openPaywall(mode = 'ok', options) {
  const services = await renderApp(options);
  services.billing.setMode(mode);
  await pressButton('Settings');
  await pressButton(/^Plan/);
  return services;
}
