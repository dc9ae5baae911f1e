import { Option } from 'commander';
import envPaths from 'env-paths';

export const dataOption = () =>
  new Option('--data <dir>', 'where the server keeps its data')
    .env('CA_PLANNER_DATA')
    .default(envPaths('ca-planner', { suffix: '' }).data);

/** The database's address is no flag, since it holds a password and other users can list a command's arguments. */
export const storageFrom = ({ data }: { data: string }) => ({
  data,
  databaseUrl: process.env.DATABASE_URL || undefined,
});
