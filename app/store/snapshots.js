/** Events and responses can arrive out of order, so a snapshot never replaces a later version. */
export function pickNewerSnapshot(current, incoming) {
  return current?.id === incoming.id && current.version > incoming.version ? current : incoming;
}

/**
 * Dispatches `refetchById(id)` for each of `activeSnapshots` that `listedItems`, the server's list
 * of active items, omits. The item has either ended while the phone was disconnected, or started
 * after the server built the list.
 */
export function refetchOmittedSnapshots(activeSnapshots, listedItems, refetchById) {
  return (dispatch) => {
    for (const { id } of activeSnapshots) {
      if (!listedItems.some((item) => item.id === id)) dispatch(refetchById(id));
    }
  };
}
