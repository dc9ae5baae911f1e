import type { Api } from '../context';

export async function registerSync(_api: Api): Promise<void> {}
