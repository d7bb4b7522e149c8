import BootSplash from 'react-native-bootsplash';

export function createSplash() {
  return { hide: () => BootSplash.hide({ fade: true }) };
}
