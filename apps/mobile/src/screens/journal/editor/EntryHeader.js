import { Header } from '../../../components/Header.js';
import { useEntryTitles } from '../useEntryTitles.js';

export function EntryHeader({ entryDate, trailing }) {
  const { dateTitle, cycleTitle } = useEntryTitles(entryDate, { isShort: true });
  return <Header backType="close" title={dateTitle} subtitle={cycleTitle} trailing={trailing} />;
}
