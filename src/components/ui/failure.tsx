import { explain } from '@/domain/refusals';
import { Note } from './note';

export function Failure({ error }: { error: unknown }) {
  return <Note tone="error">{Boolean(error) && explain(error)}</Note>;
}
