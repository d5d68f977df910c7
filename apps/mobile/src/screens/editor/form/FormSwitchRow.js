import { useController } from 'react-hook-form';
import { SwitchRow } from '../../../components/SwitchRow.js';

export function FormSwitchRow({ name, ...rowProps }) {
  const { field } = useController({ name });
  return <SwitchRow isOn={field.value} onChange={field.onChange} {...rowProps} />;
}
