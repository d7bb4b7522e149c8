export function createFakeSplash() {
  let isHidden = false;

  return {
    async hide() {
      isHidden = true;
    },

    isHidden: () => isHidden,
  };
}
