import { hasErrorCode } from '../../../api/errors';
import { getErrorText } from '../../../utils/errorText';

type SetError = (
  name: 'currentPassword' | 'root',
  error: { message: string },
) => void;

/** Shows a rejected password below its field, and any other `error` below the form. */
export function setPasswordFormError(setError: SetError, error: unknown) {
  if (hasErrorCode(error, 'invalid_credentials')) {
    setError('currentPassword', { message: "That isn't your password." });
  } else {
    setError('root', { message: getErrorText(error) });
  }
}
