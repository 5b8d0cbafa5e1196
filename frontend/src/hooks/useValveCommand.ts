import { getServices } from '../services';
import { useCommand, type CommandInput } from './useCommand';

/** `useCommand` with haptics for the confirmation and for the hub's answer. */
export function useValveCommand() {
  const { sendCommand, isPending } = useCommand();

  async function sendValveCommand(input: CommandInput) {
    const { haptics } = getServices();
    haptics.play('warning');
    const outcome = await sendCommand(input);
    haptics.play(outcome.isAcked ? 'success' : 'error');
    return outcome;
  }

  return { sendValveCommand, isPending };
}
