export function createFakeHaptics() {
  const events = [];

  return {
    triggerTick() {
      events.push('tick');
    },

    triggerSuccess() {
      events.push('success');
    },

    getEvents: () => [...events],
  };
}
