/** A phone's bundle is in one piece. */
export async function loadMemberScripts() {}
