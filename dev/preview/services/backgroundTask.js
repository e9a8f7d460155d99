// A closed browser tab runs nothing.
export function defineTask() {}

export async function scheduleTask() {}

export async function cancelTask() {}
