export async function eraseMapPacks(): Promise<void> {}
