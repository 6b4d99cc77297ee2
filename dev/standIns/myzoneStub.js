export function createMyzoneStub() {}
