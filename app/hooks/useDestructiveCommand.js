import { useCommand } from "./useCommand";
import { useConfirm } from "./useConfirm";

/** Like useCommand, but `send` first asks for confirmation. `dialog` holds useConfirm's options. */
export function useDestructiveCommand(mutation, { dialog, ...commandOptions }) {
  const confirm = useConfirm();
  const command = useCommand(mutation, commandOptions);

  async function send(args) {
    if (await confirm({ ...dialog, isDestructive: true })) await command.send(args);
  }

  return { ...command, send };
}
