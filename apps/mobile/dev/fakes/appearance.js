export function createFakeAppearance() {
  const appearance = {
    scheme: 'system',
    setScheme(scheme) {
      appearance.scheme = scheme;
    },
  };
  return appearance;
}
