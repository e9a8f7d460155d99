export const persistedSlices = [];
export const transientSlices = [];
export const listenerRegistrars = [];
