// A closed page runs nothing; tickets are checked when it opens again.
export function defineBackgroundTask() {}

export async function registerBackgroundTask() {}
