/** Records each document in `documents`. Assign an error to `nextError` to fail one print. */
export function createFakePrinter() {
  const printer = {
    appliesPageMargin: false,
    documents: [],
    nextError: null,
    cleanupCount: 0,

    async readFontUri() {
      return 'data:font/ttf;base64,';
    },

    async printToFile({ html }) {
      const error = printer.nextError;
      printer.nextError = null;
      if (error) throw error;
      const uri = `file:///cache/Print/${printer.documents.length + 1}.pdf`;
      printer.documents.push({ uri, html });
      return uri;
    },

    async deleteTemporaryFiles() {
      printer.cleanupCount += 1;
    },
  };
  return printer;
}
