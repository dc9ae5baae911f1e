import Fastify from 'fastify';
import { serveWebApp } from './web-app';

export async function startServer({ host, port, webRoot }: { host: string; port: number; webRoot: string }) {
  const server = Fastify();
  server.get('/health', () => ({ status: 'ok' }));
  await serveWebApp(server, webRoot);
  return server.listen({ host, port });
}
