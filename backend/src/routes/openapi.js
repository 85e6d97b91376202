import { createRequire } from 'node:module';
import { OpenAPIRegistry, OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { refusal } from './answers/refusal.js';

const manifest = createRequire(import.meta.url)('../../../package.json');

const json = (schema) => ({ 'application/json': { schema } });

const WHO = {
  public: 'Open to anyone.',
  user: 'For anyone signed in.',
  driver: 'For those with a driver profile.',
  admin: 'For admins, within their own co-op.',
};

function successOf({ answer, download }) {
  if (answer) return { 200: { description: 'The resource', content: json(answer) } };
  const nothing = { 204: { description: 'There is nothing to send back' } };
  if (!download) return nothing;
  return { 200: { description: 'The file', content: { [download]: {} } }, ...nothing };
}

/** Describes the routes from the schemas that validate their requests and, in tests, their answers. */
export function describeRoutes(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    const { method, path, access, summary, params, query, body, upload } = route;
    const content = upload ? { 'multipart/form-data': { schema: upload } } : body && json(body);
    registry.registerPath({
      method,
      path: path.replace(/:(\w+)/g, '{$1}'),
      summary,
      description: WHO[access],
      security: access === 'public' ? [] : [{ bearer: [] }],
      request: { params, query, body: content && { content } },
      responses: {
        ...successOf(route),
        '4XX': { description: 'A refusal', content: json(refusal) },
        '5XX': { description: 'A fault on the server’s side', content: json(refusal) },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Co Op Rideshare', version: manifest.version },
  });
}
