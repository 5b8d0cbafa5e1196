import { getErrorText } from '../../utils/errorText';
import { InlineError } from '../common';

export function RequestError({ error }: { error: Error | null }) {
  return error && <InlineError message={getErrorText(error)} />;
}
