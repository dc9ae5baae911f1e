import { mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '@ca/core/accounts/refusals';
import { type ServerFile, serverFile, shelf } from '@ca/core/accounts/schemas';
import fastifyStatic from '@fastify/static';
import * as v from 'valibot';
import type { Api } from './context';
import { route } from './http/route';

async function filesIn(folder: string): Promise<ServerFile[]> {
  const names = (await readdir(folder)).filter((name) => !name.startsWith('.')).sort();
  const described = names.map(async (name) => {
    // A broken link is no reason to hide the rest.
    const found = await stat(join(folder, name)).catch(() => undefined);
    return found?.isFile() ? [{ name, size: found.size, modifiedAt: Math.floor(found.mtimeMs) }] : [];
  });
  return (await Promise.all(described)).flat();
}

/** Map packs and publications that the operator has put in the data folder. */
export async function registerFiles(outer: Api, data: string): Promise<void> {
  for (const name of shelf.options) await mkdir(join(data, name), { recursive: true });
  // In a scope of its own, since the web app has another root.
  await outer.app.register(async (app) => {
    const api = { ...outer, app };
    await app.register(fastifyStatic, { root: data, serve: false, cacheControl: false, contentType: false });

    route(
      api,
      {
        method: 'GET',
        url: '/files/:shelf',
        summary: 'List the map packs or publications on offer',
        access: 'user',
        params: v.object({ shelf }),
        reply: v.array(serverFile),
      },
      ({ params }) => filesIn(join(data, params.shelf)),
    );

    route(
      api,
      {
        method: 'GET',
        url: '/files/:shelf/:name',
        summary: 'Download a file, whole or by Range. With modifiedAt, only that version of it',
        access: 'user',
        params: v.object({ shelf, name: v.string() }),
        query: v.object({ modifiedAt: v.optional(v.string()) }),
      },
      async ({ params, query, reply }) => {
        const folder = join(data, params.shelf);
        // Only a listed name is served, so no path can lead out of the folder.
        const file = (await filesIn(folder)).find(({ name }) => name === params.name);
        if (!file) throw new Refusal('not-found', 'The server no longer has that file.');
        if (query.modifiedAt && Number(query.modifiedAt) !== file.modifiedAt) {
          throw new Refusal('not-found', 'That file has changed on the server. Download it again.');
        }
        reply.request.headers['x-no-compression'] = 'ranges count the stored bytes';
        return reply.type('application/octet-stream').sendFile(file.name, folder);
      },
    );
  });
}
