import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';

/** Visible while there is a `notice`, which is `{ title, message }`. */
export function NoticeSheet({ notice, onClose }) {
  return (
    <Sheet isVisible={Boolean(notice)} title={notice?.title} onClose={onClose}>
      <Text color="textMuted">{notice?.message}</Text>
      <Button label="OK" onPress={onClose} />
    </Sheet>
  );
}
