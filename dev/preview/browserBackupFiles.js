/** Stands in for the share sheet with a download, and for the picker with a file input. */
export function createBrowserBackupFiles() {
  return {
    async shareFile({ fileName, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([text], { type: 'application/json' }),
      );
      link.download = fileName;
      link.click();
      return true;
    },

    pickFile: () =>
      new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const [file] = input.files;
          resolve({ byteCount: file.size, readText: () => file.text() });
        };
        input.click();
      }),

    // A download leaves no cached copy.
    async deleteCachedFiles() {},
  };
}
