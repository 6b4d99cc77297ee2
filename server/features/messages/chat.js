export async function startChat() {
  return { async close() {} };
}
