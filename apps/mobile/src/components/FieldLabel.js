import { Text } from './Text.js';

export function FieldLabel({ children }) {
  return (
    <Text variant="label" weight="medium" color="textMuted">
      {children}
    </Text>
  );
}
