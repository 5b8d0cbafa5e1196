import { getErrorText } from './errorText';
import { showToast } from './toast';

/** Shows the result of `request` in a toast. Resolves with true if it succeeded. */
export async function showResultToast(
  request: Promise<unknown>,
  successMessage: string,
) {
  try {
    await request;
    showToast('success', successMessage);
    return true;
  } catch (error) {
    showToast('error', getErrorText(error));
    return false;
  }
}
