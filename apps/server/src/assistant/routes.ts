import type { Api } from '../context';
import type { AssistantOptions } from './options';

export async function registerAssistant(_api: Api, _options: AssistantOptions): Promise<void> {}
