/** The stand-ins for vendors that cannot be reached from a developer's machine or a test. */
export function createFakeVendorAdapters() {
  return {};
}
