/** Events and responses can arrive out of order, so a snapshot never replaces a later version. */
export function pickNewerSnapshot(current, incoming) {
  return current?.id === incoming.id && current.version > incoming.version ? current : incoming;
}
