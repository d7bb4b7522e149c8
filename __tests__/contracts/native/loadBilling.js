import { loadPlatform } from './platform';
import { createNativeStoreBilling } from './storeBilling';

export function loadBilling(os) {
  let native;
  const { Linking } = loadPlatform(os, reactNative => {
    native = createNativeStoreBilling(reactNative);
    return { StoreBilling: native.module };
  });
  const { createBilling } = require('../../../src/adapters/billing');
  return { billing: createBilling(), native, Linking };
}
