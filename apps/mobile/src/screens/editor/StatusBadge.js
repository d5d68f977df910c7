import { Badge } from '../../components/Badge.js';
import { STATUS_LABELS } from './recordTypes.js';

const STATUS_TONES = { draft: 'warm', published: 'positive', cancelled: 'muted' };

export function StatusBadge({ status, ...badgeProps }) {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} {...badgeProps} />;
}
