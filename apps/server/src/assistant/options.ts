export type AssistantOptions = object;

/** Options of `ca-planner serve`. Each reaches `AssistantOptions` under its name in camel case. */
export const assistantFlags: { flags: string; description: string; env?: string }[] = [];
