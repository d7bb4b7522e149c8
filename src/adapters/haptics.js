import { trigger } from 'react-native-haptic-feedback';

export function createHaptics() {
  return {
    triggerTick: () => trigger('impactLight'),
    triggerSuccess: () => trigger('notificationSuccess'),
  };
}
