export async function keepLiveScheduleCurrent() {}
