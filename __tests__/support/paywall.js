import { pressButton } from './interactions';
import { openSettings } from './navigation';

/** Opens the paywall from Settings; `mode` applies from after the launch. */
export async function openPaywall(mode = 'ok', options) {
  const services = await openSettings(options);
  services.billing.setMode(mode);
  await pressButton(/^Plan/);
  return services;
}
